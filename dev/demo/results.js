import { addDays, inZone } from '@arnika/rules/time';
import { ZONE } from './catalogue.js';
import { idOf } from './ids.js';
import { drawReport } from './reportPdf.js';
import { drawScan } from './scanImage.js';

const row = (analyte, value, unit, refLow, refHigh, more) => ({
  analyte,
  value,
  unit,
  refLow,
  refHigh,
  ...more,
});

const thyroidExam = (daysAgo, [right, left, nodule], conclusion) => ({
  daysAgo,
  kind: 'ultrasound',
  title: 'Thyroid ultrasound',
  series: 'thyroid',
  doctorName: 'Dr Marta Sowa',
  followUpTypeId: idOf('thyroid', 'in_person'),
  conclusion,
  reportText: [
    'The gland lies in its usual place, with an even structure and normal blood flow.',
    `The right lobe holds one well-defined, darker nodule of ${nodule} mm, without calcification. The left lobe holds none.`,
    'No enlarged lymph nodes are seen in the neck.',
  ].join('\n\n'),
  items: [
    row('Nodule', nodule, 'mm'),
    row('Right lobe', right, 'ml'),
    row('Left lobe', left, 'ml'),
  ],
  scans: {
    'Right lobe, across': nodule,
    'Right lobe, along': nodule * 1.3,
    'Left lobe, across': 0,
  },
  hasPdf: true,
});

const thyroidHormones = (tsh) => ({
  daysAgo: 205,
  kind: 'lab',
  title: 'Thyroid hormones',
  items: [row('TSH', tsh, 'mIU/L', 0.27, 4.2), row('Free T4', '15.8', 'pmol/L', 12, 22)],
});

const abdomen = (kidney) => ({
  daysAgo: 95,
  kind: 'ultrasound',
  title: 'Abdominal ultrasound',
  doctorName: 'Dr Leon Puchacz',
  reportText: [
    'The liver is of normal size and even structure. The gallbladder has thin walls and holds no stones.',
    `The pancreas and spleen look normal. The ${kidney} kidney has a simple cyst of 9 mm, which needs no treatment.`,
    'There is no free fluid in the abdomen.',
  ].join('\n\n'),
});

// One that is listed twice is published twice, and so becomes a corrected one.
const RESULTS = [
  thyroidExam(
    570,
    ['5.8', '5.3', '4'],
    'A single small nodule in the right lobe. Repeat in 12 months.',
  ),
  thyroidHormones('24.1'),
  thyroidHormones('2.41'),
  thyroidExam(
    204,
    ['6.1', '5.4', '6'],
    'The nodule in the right lobe is slightly larger. Repeat in 6 months.',
  ),
  {
    daysAgo: 161,
    kind: 'lab',
    title: 'Complete blood count',
    hasPdf: true,
    items: [
      row('Haemoglobin', '13.4', 'g/dL', 12, 16),
      row('Haematocrit', '40.2', '%', 37, 47),
      row('Red cells', '4.52', '10¹²/L', 4, 5.2),
      row('White cells', '6.8', '10⁹/L', 4, 10),
      row('Platelets', '142', '10⁹/L', 150, 400, {
        note: 'Small clumps in the sample: the count may read low.',
      }),
    ],
  },
  abdomen('right'),
  abdomen('left'),
  {
    daysAgo: 94,
    kind: 'lab',
    title: 'Urinalysis',
    items: [
      row('pH', '6.0', null, 5, 7.5),
      row('Protein', 'Not found', null, null, null, { refText: 'Not found' }),
      row('White cells', '<3', 'per field', null, 5),
    ],
  },
  {
    daysAgo: 4,
    kind: 'lab',
    title: 'Lipid panel',
    hasPdf: true,
    items: [
      row('Total cholesterol', '6.3', 'mmol/L', null, 5),
      row('HDL cholesterol', '1.1', 'mmol/L', 1.2),
      row('LDL cholesterol', '4.6', 'mmol/L', null, 3),
      row('Triglycerides', '1.3', 'mmol/L', 0.4, 1.7),
    ],
  },
  thyroidExam(
    3,
    ['6.3', '5.4', '6'],
    'A single small nodule in the right lobe, unchanged. Repeat in 12 months.',
  ),
];

const attached = (title, contentType, bytes) => ({
  title,
  contentType,
  data: bytes.toString('base64'),
});

export const resultsOn = (today) =>
  Promise.all(
    RESULTS.map(async ({ daysAgo, scans = {}, hasPdf, ...content }) => {
      const date = addDays(today, -daysAgo);
      const attachments = Object.entries(scans).map(([title, nodule]) =>
        attached(title, 'image/png', drawScan(title + daysAgo, nodule)),
      );
      if (hasPdf)
        attachments.push(attached('Report', 'application/pdf', await drawReport(content, date)));

      const takenAt = inZone(
        `${date} ${content.kind === 'lab' ? '07:40' : '11:30'}`,
        ZONE,
      ).toDate();
      return {
        ...content,
        id: idOf(content.title, daysAgo),
        facilityId: idOf('Wola'),
        published: true,
        takenAt,
        attachments,
      };
    }),
  );
