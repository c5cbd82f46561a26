import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { clinicForThisFile, ok, refused } from '@arnika/test/serverTest';

const clinic = await clinicForThisFile();

test('a device token belongs to whoever registered it last, until they sign out', async () => {
  const [anna, bruno] = await clinic.addPatients(2);
  const owners = async () =>
    (await clinic.database.DeviceToken.findAll()).map(({ patientId }) => patientId);
  for (const patient of [anna, bruno])
    await ok(patient.post('/device-tokens', { token: 'one-phone', platform: 'android' }));
  assert.deepEqual(await owners(), [bruno.id]);
  await ok(bruno.post('/auth/logout'));
  assert.deepEqual(await owners(), []);
});

test("the clinic's general message arrives once, and stays read when it is sent again", async () => {
  const [anna, bruno] = await clinic.addPatients(2);
  const id = randomUUID();
  const send = (patient) =>
    clinic.put(`/clinic/notifications/${id}`, {
      patientId: patient.id,
      title: 'Flu jabs',
      body: '<b>Now</b>',
    });
  await ok(send(anna));
  await ok(anna.post(`/notifications/${id}/read`));
  await ok(send(anna));
  await refused(send(bruno), 'patient_changed');

  const messages = await anna.list('/notifications');
  assert.deepEqual(
    messages.map(({ type, body, readAt }) => [type, body, Boolean(readAt)]),
    [['general', '<b>Now</b>', true]],
  );
});
