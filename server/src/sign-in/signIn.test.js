import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@arnika/rules/time';
import { createApiClient } from '@arnika/test/apiClient';
import { clinicForThisFile, ok, refused } from '@arnika/test/serverTest';

const clinic = await clinicForThisFile();
const signIn = (credentials) => clinic.anyone.post('/auth/login', credentials);
const renew = ({ refreshToken }) => clinic.anyone.post('/auth/refresh', { refreshToken });
const holderOf = ({ accessToken }) => createApiClient(clinic.url, accessToken);
const isOut = (answer) => refused(answer, 'unauthenticated');

test('a login is trimmed, and its token works for 15 minutes', async () => {
  const { id, account } = await clinic.addAccount();
  const session = await ok(signIn({ ...account, login: ` ${account.login} ` }));
  assert.deepEqual([session.patient.id, session.expiresIn], [id, 900]);

  clinic.clock.advance(15 * MINUTE - 1);
  await ok(holderOf(session).get('/home'));
  clinic.clock.advance(1);
  await isOut(holderOf(session).get('/home'));
});

test('a wrong password, a locked account and an unpublished patient are told apart', async () => {
  const { account } = await clinic.addAccount();
  await refused(signIn({ ...account, password: 'wrong' }), 'bad_credentials');
  account.identityId = 'unknown to the clinic';
  await refused(signIn(account), 'no_patient');
  account.locked = true;
  await refused(signIn(account), 'locked');
});

test('a login gets ten guesses in 15 minutes, even in parallel or in another case', async (t) => {
  const [{ account }, other] = [await clinic.addAccount(), await clinic.addAccount()];
  const logins = Array.from({ length: 30 }, (_, n) =>
    n % 2 ? account.login : account.login.toUpperCase(),
  );
  const answers = await Promise.all(logins.map((login) => signIn({ login, password: 'guess' })));
  assert.equal(answers.filter(({ status }) => status === 401).length, 10);

  assert.ok((await refused(signIn(account), 'rate_limited')).retryAfter > 0);
  await ok(signIn(other.account));

  const later = Date.now() + 15 * MINUTE;
  t.mock.method(Date, 'now', () => later);
  await ok(signIn(account));
});

test('successes and portal failures do not count as guesses', async (t) => {
  const { account } = await clinic.addAccount();
  t.mock.method(clinic.portal, 'verify', () => Promise.reject(new Error('down')), { times: 11 });
  for (let n = 0; n < 11; n++) await refused(signIn(account), 'unavailable');
  await Promise.all(Array.from({ length: 30 }, () => ok(signIn(account))));
});

test('a refresh token works until its successor is used; after that it ends the session', async () => {
  const { tokens: first } = await clinic.addPatient();
  const arrivedLate = await ok(renew(first));
  await ok(renew(first));
  const latest = await ok(renew(arrivedLate));

  await isOut(renew(first));
  await isOut(renew(latest));
  await isOut(holderOf(latest).get('/home'));
});

test('a refresh token lasts 90 days from its last use', async () => {
  let { tokens } = await clinic.addPatient();
  for (let n = 0; n < 2; n++) {
    clinic.clock.advance(89 * DAY);
    tokens = await ok(renew(tokens));
  }
  clinic.clock.advance(90 * DAY);
  await isOut(renew(tokens));
});

for (const [event, change] of Object.entries({
  'locks the account': () => ({ locked: true }),
  'reports a new password': () => ({ passwordChangedAt: clinic.clock.now() }),
  'no longer knows the account': () => ({ identityId: 'gone' }),
})) {
  test(`the session ends at renewal when the portal ${event}`, async () => {
    const { tokens, account } = await clinic.addPatient();
    clinic.clock.advance(MINUTE);
    Object.assign(account, change());
    await isOut(renew(tokens));
    await isOut(holderOf(tokens).get('/home'));
  });
}

test('while the portal is down its last answer stands for an hour, and nobody is signed out', async (t) => {
  const patient = await clinic.addPatient();
  const outage = t.mock.method(clinic.portal, 'findAccount', () =>
    Promise.reject(new Error('down')),
  );
  clinic.clock.advance(HOUR);
  const tokens = await ok(renew(patient.tokens));
  clinic.clock.advance(MINUTE);
  await refused(renew(tokens), 'unavailable');
  outage.mock.restore();
  await ok(renew(tokens));
});

test('signing out ends both tokens, even once the access token has expired', async () => {
  const [{ tokens }, idle] = await clinic.addPatients(2);
  await ok(holderOf(tokens).post('/auth/logout'));
  await isOut(holderOf(tokens).get('/home'));
  await isOut(renew(tokens));

  clinic.clock.advance(HOUR);
  await ok(holderOf(idle.tokens).post('/auth/logout'));
  await isOut(renew(idle.tokens));
});

test('linking a patient to another login signs the former one out', async () => {
  const { tokens, record } = await clinic.addPatient();
  await clinic.publish('patients', record);
  await ok(holderOf(tokens).get('/home'));
  await clinic.publish('patients', { ...record, identityId: 'the right person' });
  await isOut(holderOf(tokens).get('/home'));
});

test('the database holds no token, login or password', async () => {
  const { tokens, account } = await clinic.addPatient();
  const [rows] = await clinic.database.sequelize.query(
    'TABLE sessions; TABLE access_tokens; TABLE rate_limits',
  );
  const stored = rows.flatMap(Object.values).join();
  assert.ok(rows.length >= 3);
  for (const secret of [
    tokens.accessToken,
    ...tokens.refreshToken.split('.'),
    account.login,
    account.password,
  ]) {
    assert.ok(!stored.includes(secret));
  }
});
