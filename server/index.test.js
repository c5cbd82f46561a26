import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { DAY } from '@arnika/rules/time';
import { createApiClient, ok, refused } from '@arnika/test/apiClient';
import { createBackOffice } from '@arnika/test/backOffice';
import { startProductionServer, startSurroundings } from '@arnika/test/productionServer';

const around = await startSurroundings();
const servers = await Promise.all([1, 2].map(() => startProductionServer(around.env)));
const clinic = createBackOffice({ ...around, url: servers[0].url });
after(() => Promise.all(servers.map((server) => server.stop())).then(around.stop));

test('two servers that start together on an empty database both come up', async () => {
  for (const { url } of servers) assert.equal((await fetch(`${url}/health`)).status, 200);
});

test('a missing or bad setting stops the server, and is named', async () => {
  const env = {
    ...around.env,
    PORTAL_KEY: '',
    CLINIC_API_KEY: 'short',
    CLINIC_TIMEZONE: 'Warsaw',
    PUBLIC_URL: 'http://example.org',
    SMTP_URL: 'mail',
  };
  await assert.rejects(startProductionServer(env), ({ message }) => {
    assert.deepEqual(message.match(/^\w+(?=: )/gm), [
      'PUBLIC_URL',
      'PORTAL_KEY',
      'CLINIC_API_KEY',
      'CLINIC_TIMEZONE',
      'SMTP_URL',
    ]);
    return true;
  });
  const noDatabase = {
    ...around.env,
    DATABASE_URL: around.env.DATABASE_URL.replace('_test_', '_none_'),
  };
  await assert.rejects(startProductionServer(noDatabase), /DATABASE_URL: .*does not exist/);
});

test('a million mistakes in one call get a short answer, within the capped heap', async () => {
  const items = Array(10_000).fill({ identifiers: Array(50).fill({}) });
  const { fields } = await refused(clinic.put('/clinic/patients', { items }), 'invalid');
  assert.equal(Object.keys(fields).length, 50);
});

test('SIGTERM lets a request in flight finish', async (t) => {
  const leaving = await startProductionServer(around.env);
  const { account } = await clinic.addAccount();
  let exit;
  t.mock.method(around.portal, 'verify', () => {
    exit = leaving.stop();
    return pause(300, account);
  });
  await ok(createApiClient(leaving.url).post('/auth/login', account));
  assert.equal(await exit, 0);
});

test("the portal's answers become the sign-in outcomes", async (t) => {
  const { account, tokens } = await clinic.addPatient();
  const signIn = (fields) => clinic.anyone.post('/auth/login', { ...account, ...fields });
  await refused(signIn({ password: 'wrong' }), 'bad_credentials');
  await ok(clinic.anyone.post('/auth/refresh', tokens));

  account.locked = true;
  await refused(signIn(), 'locked');
  await refused(clinic.anyone.post('/auth/refresh', tokens), 'unauthenticated');

  const verify = t.mock.method(around.portal, 'verify', async () => ({ unexpected: true }));
  await refused(signIn(), 'unavailable');
  verify.mock.mockImplementation(() => Promise.reject(new Error('down')));
  await refused(signIn(), 'unavailable');
});

test(
  'a watched slot is mailed over SMTP, once, by two sweeping servers',
  { timeout: 20_000 },
  async () => {
    const [town, patient] = [await clinic.addTown(), await clinic.addPatient()];
    await ok(patient.post('/slot-watches', town.search));
    await town.addSlot(Date.now() + 3 * DAY);
    while (around.mailbox.length === 0) await pause(50);

    assert.deepEqual(await Promise.all(servers.map((server) => server.stop())), [0, 0]);
    assert.equal(around.mailbox.length, 1);
    assert.ok(around.mailbox[0].includes(`To: ${patient.record.email}`));
    assert.match(around.mailbox[0], /Subject: A slot opened/);
  },
);
