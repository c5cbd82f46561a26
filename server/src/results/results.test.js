import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { attached, pdfOf, ultrasoundOn } from '@arnika/test/sampleRecords';
import {
  clinicForThisFile,
  february,
  idsOf,
  invalidFields,
  NOW,
  ok,
  refused,
} from '@arnika/test/serverTest';

const clinic = await clinicForThisFile();
const read = (patient, { id }) => patient.get(`/results/${id}`);
const newCount = async (patient) => (await ok(patient.get('/home'))).newResults;

test('a result is shown as sent, and only a missing flag is worked out', async () => {
  const patient = await clinic.addPatient();
  const items = [
    { analyte: 'TSH', value: '4,50', refHigh: '4.2' },
    { analyte: 'Hct', value: '60', refHigh: 50, flag: ' Normal' },
  ];
  const result = await clinic.addResult(patient, { items, takenAt: '2027-01-31' });

  const shown = await ok(read(patient, result));
  assert.deepEqual(
    shown.items.map(({ value, flag }) => [value, flag]),
    [
      ['4,50', 'high'],
      ['60', 'normal'],
    ],
  );
  assert.deepEqual([shown.takenAt, await newCount(patient)], ['2027-01-31', 1]);
  await ok(patient.post(`/results/${result.id}/read`));
  assert.equal(await newCount(patient), 0);
});

test('a result that is held back is invisible, and its first publication is no correction', async () => {
  const patient = await clinic.addPatient();
  const result = await clinic.addResult(patient, { published: false });
  await refused(read(patient, result), 'not_found');
  assert.deepEqual(await patient.news(), []);

  await ok(result.revise({ published: true, conclusion: 'Checked' }));
  assert.equal((await ok(read(patient, result))).correctedAt, null);
  assert.deepEqual(await patient.news(), ['You have a new result']);
});

test('a correction is new again and keeps the earlier version; a repeat or a late message changes nothing', async () => {
  const patient = await clinic.addPatient();
  const result = await clinic.addResult(patient, { updatedAt: february(1, '08:00') });
  await ok(patient.post(`/results/${result.id}/read`));
  await ok(result.revise());
  assert.equal(await newCount(patient), 0);

  await ok(result.revise({ conclusion: 'Corrected', updatedAt: february(1, '08:30') }));
  assert.deepEqual(await ok(result.revise()), { outdated: true });
  await ok(patient.post(`/results/${result.id}/read`, { version: 1 }));

  const { version, correctedAt, isRead, conclusion } = await ok(read(patient, result));
  assert.deepEqual([version, correctedAt, isRead, conclusion], [2, NOW, false, 'Corrected']);
  assert.deepEqual(await patient.news(), ['A result was corrected', 'You have a new result']);
  assert.equal(await clinic.database.ResultVersion.count({ where: { resultId: result.id } }), 2);
});

test('an attachment comes back byte for byte, to its patient, until the result is withdrawn', async () => {
  const [patient, stranger] = await clinic.addPatients(2);
  const pdf = pdfOf(randomBytes(700_000));
  const result = await clinic.addResult(patient, { attachments: [attached(pdf)] });
  const [{ pdfPath }] = await patient.list('/results');

  assert.ok(pdf.equals(await ok(patient.get(pdfPath))));
  await refused(stranger.get(pdfPath), 'not_found');
  await refused(result.revise({ patientId: stranger.id }), 'patient_changed');

  await ok(result.revise({ published: false }));
  await refused(patient.get(pdfPath), 'not_found');
  assert.deepEqual(
    [await patient.list('/results'), await patient.list('/results/versions')],
    [[], []],
  );
});

test('an attachment must be base64, of its stated type, and 15 MB at most', async () => {
  const result = await clinic.addResult(await clinic.addAccount());
  const attach = (file) => result.revise({ attachments: [file] });
  assert.deepEqual(await invalidFields(attach(attached(pdfOf(), 'image/png'))), [
    'attachments.0.data',
  ]);
  assert.deepEqual(await invalidFields(attach({ ...attached(pdfOf()), data: '%PDF-1.4' })), [
    'attachments.0.data',
  ]);
  await refused(attach(attached(pdfOf(Buffer.alloc(15 * 2 ** 20)))), 'too_large');
  await ok(
    attach({ ...attached(pdfOf()), data: attached(pdfOf()).data.replace(/.{8}/g, '$&\r\n') }),
  );
});

test("a series links the patient's published exams, and lists page by kind", async () => {
  const [patient, stranger] = await clinic.addPatients(2);
  const exams = [];
  for (const year of [2023, 2024, 2025, 2026])
    exams.push(await clinic.addResult(patient, ultrasoundOn(`${year}-06-18`, `${year - 2020}`)));
  await clinic.addResult(stranger, ultrasoundOn('2025-01-01', '99'));
  await clinic.addResult(patient);
  await ok(exams[1].revise({ published: false }));

  const { previousId, nextId, history } = await ok(read(patient, exams[2]));
  assert.deepEqual([previousId, nextId], [exams[0].id, exams[3].id]);
  assert.deepEqual(
    history.map(({ items }) => items[0].value),
    ['3', '5', '6'],
  );

  const first = await ok(patient.get('/results', { kind: 'ultrasound', limit: 2 }));
  const rest = await patient.list('/results', { kind: 'ultrasound', cursor: first.nextCursor });
  assert.deepEqual(idsOf([...first.items, ...rest]), idsOf([exams[3], exams[2], exams[0]]));
});
