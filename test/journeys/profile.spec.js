import { randomUUID } from 'node:crypto';
import { expect, february, ok, test } from '../browser/fixtures.js';

test('Profile validation', async ({ phone, page, patient }) => {
  const before = await ok(patient.get('/profile'));
  await phone.signIn(patient);
  await phone.openTab('Profile');
  await phone.fill('Postal code', '00950');
  await phone.fill('Phone', '12ab');
  await phone.tap('Save');
  await phone.sees('Enter a phone number with its country code');
  expect(await ok(patient.get('/profile'))).toEqual(before);

  await phone.fill('Phone', '601 200 300');
  await phone.tap('Save');
  await phone.sees(/^Saved$/);
  await expect(page.getByLabel('Postal code')).toHaveValue('00-950');
  expect(await ok(patient.get('/profile'))).toMatchObject({ phone: '+48601200300' });
});

test('a new e-mail address is pending until its page is confirmed, and typing survives a sync and the lock', async ({
  phone,
  page,
  patient,
  clinic,
}) => {
  await phone.signIn(patient);
  await phone.openTab('Profile');
  await phone.fill('E-mail', 'new@example.com');
  await phone.tap('Save');
  await phone.sees('We sent a link to new@example.com');
  await expect(page.getByLabel('E-mail')).toHaveValue(patient.record.email);
  await phone.fill('Street and number', 'Half typed');

  await expect.poll(() => clinic.mailTo('new@example.com')).toHaveLength(1);
  const mailbox = await page.context().newPage();
  await mailbox.goto(clinic.mailTo('new@example.com')[0].text.match(/http\S+/)[0]);
  await mailbox.getByRole('button', { name: 'Confirm' }).click();
  await expect(mailbox.getByRole('heading')).toHaveText('E-mail address confirmed');
  await mailbox.close();

  await phone.leaveAndReturn();
  await expect(page.getByLabel('E-mail')).toHaveValue('new@example.com');
  await page.clock.fastForward('16:00');
  await phone.enterPassword(patient.account);
  await expect(page.getByLabel('Street and number')).toHaveValue('Half typed');
});

test('a deletion request says first what the law keeps, and then shows its status', async ({
  phone,
  patient,
  clinic,
}) => {
  await phone.signIn(patient);
  await phone.openTab('Profile');
  await phone.tap('Request data deletion');
  await phone.sees('The law requires the clinic to keep your medical and payment records');
  await phone.tap('Send the request');
  await phone.sees('Deletion request received');

  const [{ id }] = await patient.list('/deletion-requests');
  await ok(clinic.patch(`/clinic/deletion-requests/${id}`, { status: 'done' }));
  await phone.leaveAndReturn();
  await phone.sees('Your session has ended');
});

test('a push shows nothing medical, and each notification opens what it is about, or says that it is gone', async ({
  phone,
  page,
  patient,
  clinic,
}) => {
  await phone.signIn(patient);
  await expect.poll(() => clinic.database.DeviceToken.count()).toBe(1);
  await clinic.addPrescription(patient);
  await ok((await clinic.addResult(patient)).revise({ published: false }));
  await page.evaluate(() => globalThis.emitTestPush('prescription'));
  await phone.sees('Arnika: There is news of a prescription');

  await phone.tap('Open', /new prescription/);
  await phone.sees('Amoxicillin 500 mg');
  await phone.tap('Back', /new result/);
  await phone.sees('The clinic has withdrawn this result');
  await phone.tap('Back', 'Back');
  await expect(phone.find('button', 'Notifications, 0 unread')).toBeVisible();
});

test('with notifications denied, the list still works and Profile says how to allow them', async ({
  phone,
  page,
  patient,
  clinic,
}) => {
  await page.addInitScript(() => localStorage.setItem('stand-in.notifications', 'denied'));
  await ok(
    clinic.put(`/clinic/notifications/${randomUUID()}`, {
      patientId: patient.id,
      title: 'Flu jabs',
      body: '<b>In stock</b>',
    }),
  );
  await phone.signIn(patient);
  await phone.tap('Notifications, 1 unread');
  await phone.sees('<b>In stock</b>');
  await phone.tap('Back');
  await phone.openTab('Profile');
  await phone.sees('Notifications are off', 'Open Settings');
});

test('reminders come in time to cancel, follow a move, and go at sign-out', async ({
  phone,
  page,
  patient,
  town,
}) => {
  const reminderTimes = () =>
    page.evaluate(() => globalThis.scheduledReminders.map(({ at }) => at.toISOString()));
  await ok(patient.book((await town.addSlots(february(4, '15:00'), february(9, '08:00')))[0]));
  await phone.signIn(patient);
  await expect.poll(reminderTimes).toEqual([february(3, '13:00'), february(4, '13:00')]);

  await phone.tap(/Next visit/, 'Reschedule', 'Book this', 'Confirm new time', 'Done');
  await expect.poll(reminderTimes).toEqual([february(7, '19:00'), february(9, '06:00')]);
  await phone.openTab('Profile');
  await phone.tap('Sign out', 'Yes, sign out');
  await expect.poll(reminderTimes).toEqual([]);
});
