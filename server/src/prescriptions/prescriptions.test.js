import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  clinicForThisFile,
  february,
  idsOf,
  invalidFields,
  ok,
  refused,
} from '@arnika/test/serverTest';

const clinic = await clinicForThisFile();

async function prescribe(fields) {
  const patient = await clinic.addPatient();
  const prescription = await clinic.addPrescription(patient, fields);
  return {
    ...prescription,
    patient,
    read: () => ok(patient.get(`/prescriptions/${prescription.id}`)),
  };
}
const codesOf = ({ status, accessCode, qrPayload, prescriptionKey }) => [
  status,
  accessCode,
  qrPayload,
  prescriptionKey,
];

test('codes come back exactly as sent until the last day ends in the clinic', async () => {
  const { id, patient, read } = await prescribe({ qrPayload: ' żó\n', prescriptionKey: '007' });
  const inScope = async (scope) => idsOf(await patient.list('/prescriptions', { scope }));

  clinic.clock.set('2027-02-10T22:59Z');
  assert.deepEqual(codesOf(await read()), ['active', '0042', ' żó\n', '007']);
  assert.deepEqual([await inScope('to_collect'), await inScope('past')], [[id], []]);
  clinic.clock.set('2027-02-10T23:00Z');
  assert.deepEqual((await patient.list('/prescriptions')).map(codesOf), [
    ['expired', null, null, null],
  ]);
  assert.deepEqual([await inScope('to_collect'), await inScope('past')], [[], [id]]);
});

test('items are dispensed one by one, a late message undoes nothing, and the QR stays', async () => {
  const { revise, read } = await prescribe({ updatedAt: february(1) });
  const items = [
    { drugName: 'One', status: 'dispensed' },
    { drugName: 'Two', status: 'to_collect' },
  ];
  await ok(revise({ status: 'partially_dispensed', items, updatedAt: february(2) }));
  await ok(revise());
  assert.deepEqual(
    (await read()).items.map(({ status }) => status),
    ['dispensed', 'to_collect'],
  );

  await ok(revise({ status: 'dispensed', updatedAt: february(3) }));
  const {
    accessCode,
    items: [item],
  } = await read();
  assert.deepEqual([accessCode, item.status], ['0042', 'dispensed']);
});

test('issuing and cancelling each notify once, and cancelled is final', async () => {
  const { patient, revise, read } = await prescribe();
  for (const status of ['active', 'cancelled', 'cancelled']) await ok(revise({ status }));
  await refused(revise({ status: 'active' }), 'already_cancelled');

  assert.deepEqual(codesOf(await read()), ['cancelled', null, null, null]);
  assert.deepEqual(await patient.news(), [
    'A prescription was cancelled',
    'You have a new prescription',
  ]);
});

test('an uncollected prescription is announced once, three days before it expires', async () => {
  const [waiting, collected] = [await prescribe(), await prescribe()];
  await ok(collected.revise({ status: 'dispensed' }));
  async function remindersAt(instant, { patient }) {
    clinic.clock.set(instant);
    await clinic.settle();
    return (await patient.news()).filter((title) => title.includes('expires soon')).length;
  }

  assert.equal(await remindersAt(february(6, '23:59'), waiting), 0);
  assert.equal(await remindersAt(february(7, '00:00'), waiting), 1);
  await ok(waiting.revise());
  assert.equal(await remindersAt(february(8), waiting), 1);
  assert.equal(await remindersAt(february(8), collected), 0);
});

test('a payload over 1,000 bytes, or a code that has lost its zeros, is refused by name', async () => {
  const { revise } = await prescribe({ qrPayload: 'x'.repeat(1000) });
  for (const qrPayload of ['ż'.repeat(501), 'x'.repeat(8000)])
    assert.deepEqual(await invalidFields(revise({ qrPayload })), ['qrPayload']);
  for (const accessCode of [42, '42'])
    assert.deepEqual(await invalidFields(revise({ accessCode })), ['accessCode']);
});
