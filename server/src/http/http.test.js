import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { clinicForThisFile, invalidFields, ok, refused } from '@arnika/test/serverTest';
import { routes } from '../features.js';

const clinic = await clinicForThisFile({ rateLimitPerMinute: 5 });

test('the OpenAPI document describes every route, from the schemas that validate', async () => {
  const { paths } = await ok(clinic.anyone.get('/openapi.json'));
  assert.equal(Object.values(paths).flatMap(Object.keys).length, routes.length);
  const booking = paths['/appointments'].post.requestBody.content['application/json'].schema;
  assert.deepEqual(booking.required, ['slotId', 'payAtVisit']);
  const required = paths['/slots'].get.parameters.filter((parameter) => parameter.required);
  assert.deepEqual(
    required.map(({ name }) => name),
    ['cityId', 'typeId', 'day'],
  );
});

test('no guarded route opens without its own kind of credential', async () => {
  const patient = await clinic.addPatient();
  const asPatient = { Authorization: `Bearer ${patient.tokens.accessToken}` };
  for (const { method, path, access } of routes.filter((route) => route.access !== 'anyone')) {
    const address = path.replace(/:\w+/g, randomUUID());
    await refused(clinic.anyone[method](address), 'unauthenticated');
    await refused(clinic[method](address, {}, access === 'clinic' && asPatient), 'unauthenticated');
  }
});

test('what cannot be read is a 400, and what is too large a 413', async () => {
  const patient = await clinic.addPatient();
  assert.deepEqual(await invalidFields(clinic.put('/clinic/cities', '{"items": [')), ['body']);
  assert.deepEqual(await invalidFields(patient.get('/appointments/%E0')), ['path']);
  assert.deepEqual(await invalidFields(patient.get('/appointments', { cursor: 'x', limit: 201 })), [
    'cursor',
    'limit',
  ]);
  await refused(clinic.anyone.post('/auth/login', { login: 'a'.repeat(20_000) }), 'too_large');
  await refused(clinic.put('/clinic/cities', { items: Array(10_001).fill({}) }), 'too_large');
  await refused(clinic.anyone.get('/nowhere'), 'not_found');
});

test('a patient past the rate is refused, and nobody else is', async () => {
  const [eager, other] = await clinic.addPatients(2);
  for (let n = 0; n < 5; n++) await ok(eager.get('/cities'));
  await refused(eager.get('/cities'), 'rate_limited');
  const answer = await other.get('/cities');
  assert.deepEqual([answer.status, answer.headers['cache-control']], [200, 'no-store']);
});

test("a database error's data reaches neither the answer nor the log", async (t) => {
  const { tokens } = await clinic.addPatient();
  const { Patient, sequelize } = clinic.database;
  t.mock.method(Patient, 'findByPk', () => sequelize.query("SELECT 'Amoxicillin'::integer"));
  const answer = await fetch(`${clinic.url}/profile`, {
    headers: { Authorization: `Bearer ${tokens.accessToken}` },
  });

  assert.equal(answer.status, 500);
  assert.match(clinic.log.join(), /22P02/);
  assert.doesNotMatch((await answer.text()) + clinic.log.join(), /Amoxicillin/);
});
