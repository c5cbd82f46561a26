import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clinicForThisFile, february, ok, refused } from '@arnika/test/serverTest';

const clinic = await clinicForThisFile();
const request = (patient) => ok(patient.post('/deletion-requests'));
const decide = ({ id }, status) => clinic.patch(`/clinic/deletion-requests/${id}`, { status });

test('a patient has one open request, and may ask again after a refusal', async () => {
  const patient = await clinic.addPatient();
  const [first, repeat] = await Promise.all([request(patient), request(patient)]);
  assert.equal(repeat.id, first.id);
  await ok(decide(first, 'refused'));
  await refused(decide(first, 'in_review'), 'already_decided');
  assert.notEqual((await request(patient)).id, first.id);
});

test('a deletion leaves no contact detail in any table, keeps the records, and lasts until a reopening', async () => {
  const patient = await clinic.addPatient({
    street: 'Tajna 7',
    email: 'secret@example.com',
    phone: '+48601777777',
  });
  const town = await clinic.addTown({ type: { mode: 'telephone' } });
  await ok(clinic.bookAtDesk(patient, await town.addSlot(february(4))));
  await ok(patient.post('/slot-watches', town.search));
  await ok(patient.post('/device-tokens', { token: 'secret-token', platform: 'ios' }));
  await ok(patient.patch('/profile', { phone: '+48601777778', email: 'secret2@example.com' }));

  await ok(decide(await request(patient), 'done'));
  await clinic.publish('patients', patient.record);
  await clinic.addResult(patient);

  const [[{ everything }]] = await clinic.database.sequelize.query(
    "SELECT schema_to_xml('public', false, false, '') AS everything",
  );
  assert.match(everything, /Lipid panel/);
  assert.doesNotMatch(everything, /Tajna|secret|\+4860177777/);
  await refused(patient.get('/home'), 'unauthenticated');
  await refused(clinic.anyone.post('/auth/login', patient.account), 'locked');

  await clinic.publish('patients', { ...patient.record, reopen: true });
  Object.assign(patient.tokens, await ok(clinic.anyone.post('/auth/login', patient.account)));
  const counts = ['results', 'appointments', 'notifications', 'slot-watches'].map(
    async (kind) => (await patient.list(`/${kind}`)).length,
  );
  assert.deepEqual(await Promise.all(counts), [1, 1, 0, 0]);
});

test('an edit or a sign-in that races the erasure does not outlive it', async () => {
  for (const patient of await clinic.addPatients(8)) {
    await Promise.all([
      decide(await request(patient), 'done'),
      patient.patch('/profile', { street: 'Tajna 7' }),
      clinic.anyone.post('/auth/login', patient.account),
    ]);
    assert.equal((await clinic.database.Patient.findByPk(patient.id)).street, null);
    assert.equal(await clinic.database.Session.count({ where: { patientId: patient.id } }), 0);
  }
});
