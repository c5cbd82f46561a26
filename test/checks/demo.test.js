import assert from 'node:assert/strict';
import { test } from 'node:test';
import { publishDemoClinic } from '@arnika/dev/demo';
import { TEST_LOGIN } from '@arnika/dev/logins';
import { DAY } from '@arnika/rules/time';
import { ok } from '../support/apiClient.js';
import { startDemoClinic } from '../support/demoClinic.js';
import { actingAs } from '../support/patientActions.js';

test('starting again next month tops the demo clinic up, and keeps what the user did', async (t) => {
  const clinic = await startDemoClinic();
  t.after(clinic.stop);
  const anna = actingAs(clinic.url, await ok(clinic.anyone.post('/auth/login', TEST_LOGIN)));
  const cityId = (await anna.list('/cities')).find(({ name }) => name === 'Warszawa').id;
  const types = await anna.list('/consultation-types', { cityId });
  assert.deepEqual([types.length, types.filter((type) => !type.earliest).length], [15, 1]);

  const search = { cityId, typeId: types[0].id };
  const lastDay = async () => (await anna.list('/slots/days', search)).at(-1).day;
  const day = await lastDay();
  const visit = await ok(anna.book((await anna.list('/slots', { ...search, day }))[0]));
  await ok(anna.patch('/profile', { street: 'Nowa 1' }));
  const results = await anna.list('/results');

  clinic.clock.advance(31 * DAY);
  await publishDemoClinic(clinic.url, clinic.clock);
  assert.ok((await lastDay()) > day);
  assert.deepEqual([await anna.reread(visit), await anna.list('/results')], [visit, results]);
  assert.equal((await ok(anna.get('/profile'))).street, 'Nowa 1');
});
