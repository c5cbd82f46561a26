import { february, NOW } from './dates.js';

export const pdfOf = (filler = 'report') =>
  Buffer.concat([Buffer.from('%PDF-1.4\n'), Buffer.from(filler)]);

export const attached = (bytes, contentType = 'application/pdf', title = 'Report') => ({
  title,
  contentType,
  data: bytes.toString('base64'),
});

export const PRESCRIPTION = {
  issuedAt: NOW,
  status: 'active',
  validUntil: '2027-02-10',
  accessCode: '0042',
  prescriptionKey: '10010000000000000000000000000000000000000042',
  qrPayload: '10010000000000000000000000000000000000000042',
  items: [
    {
      drugName: 'Amoxicillin',
      strength: '500 mg',
      dosage: '1 capsule every 8 hours for 7 days',
      quantity: '21 capsules',
    },
  ],
};

export const LAB_RESULT = {
  kind: 'lab',
  title: 'Lipid panel',
  takenAt: february(1, '07:40'),
  published: true,
  items: [
    { analyte: 'Total cholesterol', value: '6.3', unit: 'mmol/L', refHigh: 5 },
    { analyte: 'Triglycerides', value: '1.3', unit: 'mmol/L', refLow: 0.4, refHigh: 1.7 },
  ],
};

export const ultrasoundOn = (takenAt, noduleSize) => ({
  kind: 'ultrasound',
  title: 'Thyroid ultrasound',
  takenAt,
  series: 'thyroid',
  doctorName: 'Dr Marta Sowa',
  conclusion: 'Single small nodule in the right lobe.',
  reportText: 'The gland lies in its usual place.\n\nNo enlarged lymph nodes are seen.',
  items: [{ analyte: 'Nodule', value: noduleSize, unit: 'mm' }],
});
