import { MINUTE } from '@arnika/rules/time';
import { expect, february, ok, test } from '../browser/fixtures.js';

test('No account', async ({ phone }) => {
  await phone.open();
  await phone.sees('No account? Ask at any reception desk.');
  await phone.lacks(/register|sign up|create|biometrics/i);
});

test('a wrong password and a locked account each say so', async ({
  phone,
  patient: { account },
}) => {
  await phone.open();
  await phone.enterPassword({ ...account, password: 'wrong' });
  await phone.sees('Login or password incorrect');
  account.locked = true;
  await phone.enterPassword(account);
  await phone.sees('Account locked – contact reception');
});

test('Biometric sign-in', async ({ phone, patient }) => {
  await phone.signIn(patient, { biometrics: true });
  await phone.open();
  await phone.tap('Cancel', 'Use biometrics', 'Recognised');
  await phone.sees('Anna', 'No upcoming visits');

  // Each opening rotates the stored credential.
  for (let opening = 0; opening < 3; opening++) {
    await phone.open();
    await phone.tap('Recognised', 'Book a visit');
    await phone.sees('No centre there');
  }
});

for (const [event, answers] of [
  [
    'three failures',
    ['Not recognised', 'Use biometrics', 'Not recognised', 'Use biometrics', 'Not recognised'],
  ],
  ['a changed enrolment', ['Enrolment changed']],
]) {
  test(`after ${event} the password is needed, the cache stays, and enrolment works again`, async ({
    phone,
    patient,
  }) => {
    await phone.signIn(patient, { biometrics: true });
    await phone.open();
    await phone.tap(...answers);
    await phone.sees('Please use your password');
    await phone.lacks('Use biometrics');
    expect(await phone.rawStorage()).toContain('arnika.cache.1.profile');
    expect(await phone.rawStorage()).not.toContain('arnika.credential');

    await phone.enterPassword(patient.account);
    await phone.tap('Enable biometrics');
    await phone.sees('No upcoming visits');
    await phone.open();
    await phone.tap('Recognised');
    await phone.sees('No upcoming visits');
  });
}

test('15 idle minutes lock the app, away or not, and unlocking returns to the same screen', async ({
  phone,
  page,
  patient,
  town,
  clinic,
  travelTo,
}) => {
  await ok(patient.book(await town.addSlot(february(4))));
  await phone.signIn(patient, { biometrics: true });
  await phone.tap(/Next visit/, 'Cancel');

  await phone.setInBackground(true);
  await travelTo(clinic.clock.in(16 * MINUTE));
  await phone.setInBackground(false);
  await phone.sees('Development stand-in');
  expect(await page.content()).not.toContain('Dermatology');
  await phone.tap('Recognised');
  await phone.sees('Thu 4 February, 09:00');

  await page.clock.fastForward(14 * MINUTE);
  await phone.tap('Back');
  await page.clock.fastForward(14 * MINUTE);
  await phone.sees('Next visit');
  await page.clock.fastForward(2 * MINUTE);
  await phone.sees('Arnika locked itself');
});

test('a 401 returns to Sign-in and wipes the phone', async ({ phone, patient, clinic }) => {
  await phone.signIn(patient, { biometrics: true });
  await clinic.publish('patients', { ...patient.record, identityId: 'somebody else' });
  await phone.leaveAndReturn();
  await phone.sees('Your session has ended');
  await expect.poll(phone.rawStorage).toBe('{}');
});

test("A signs out with a slow request in flight; B signs in and goes offline: nothing of A's is left", async ({
  phone,
  page,
  patient,
  town,
  clinic,
}) => {
  await ok(patient.book(await town.addSlot(february(4))));
  await phone.signIn(patient);

  const slowRequests = [];
  await page.route(
    '**/appointments?scope=upcoming*',
    async (route) => slowRequests.push([route, await route.fetch()]),
    { times: 1 },
  );
  await phone.leaveAndReturn();
  await expect.poll(() => slowRequests.length).toBe(1);
  await phone.openTab('Profile');
  await phone.tap('Sign out', 'Yes, sign out');
  await expect.poll(phone.rawStorage).toBe('{}');

  await phone.enterPassword((await clinic.addAccount({ firstName: 'Bruno' })).account);
  await phone.tap('Enable biometrics');
  await phone.sees('Bruno', 'No upcoming visits');
  const [[route, response]] = slowRequests;
  await route.fulfill({ response });

  await phone.setOffline();
  await phone.open();
  await phone.tap('Recognised');
  await phone.sees('Bruno', 'No upcoming visits');
  expect(await clinic.database.Session.count({ where: { patientId: patient.id } })).toBe(1);
});

for (const [event, lost] of [
  ['a reinstall', 'arnika.'],
  ['a restore to another phone', 'stand-in.'],
]) {
  test(`after ${event} the leftovers are wiped and sign-in is clean`, async ({
    phone,
    page,
    patient,
  }) => {
    await phone.signIn(patient, { biometrics: true });
    await page.evaluate((prefix) => {
      for (const key of Object.keys(localStorage))
        if (key.startsWith(prefix)) localStorage.removeItem(key);
    }, lost);
    await phone.open();
    await expect.poll(phone.rawStorage).toBe('{}');
    await phone.signIn(patient);
    await phone.sees('No upcoming visits');
  });
}
