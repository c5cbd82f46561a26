import { HOUR } from '@arnika/rules/time';
import { expect, february, ok, test } from '../browser/fixtures.js';

test('Reschedule', async ({ phone, patient, town, clinic }) => {
  const [old] = await town.addSlots(february(4, '09:00'), february(5, '14:00'));
  const visit = await ok(patient.book(old));
  await phone.signIn(patient);
  await phone.tap(/Next visit/, 'Reschedule', 'Book this');
  await phone.sees('Thu 4 Feb', 'Moves to', 'Fri 5 Feb');
  await phone.tap('Confirm new time');
  await phone.sees('Your visit is moved', 'Rescheduled');

  expect(await patient.list('/appointments')).toMatchObject([
    { id: visit.id, status: 'rescheduled', slot: { startAt: february(5, '14:00') } },
  ]);
  expect(await (await clinic.addPatient()).earliest(town.search)).toMatchObject({
    id: old.id,
    state: 'free',
  });
  await phone.tap('Done');
  await phone.sees('Fri 5 Feb, 14:00');
});

test('Cancel cutoff', async ({ phone, patient, town, clinic }) => {
  const visit = await ok(patient.book(await town.addSlot(clinic.clock.in(10 * HOUR))));
  await phone.signIn(patient);
  await phone.tap(/Next visit/);
  for (const change of ['Cancel', 'Reschedule']) {
    await phone.tap(change);
    await phone.sees('Please call reception', 'Call +48 22 000 00 01');
    await phone.tap('Close');
  }
  expect(await patient.reread(visit)).toEqual(visit);
});

test('a cancelled visit takes its reason to the Past tab', async ({
  phone,
  page,
  patient,
  town,
}) => {
  const visit = await ok(patient.book(await town.addSlot(february(4))));
  await phone.signIn(patient);
  await phone.openTab('Visits');
  await phone.tap(/Dermatology/, 'Cancel');
  await phone.sees('there is nothing to refund');
  await page.getByLabel('Reason').selectOption('I feel better');
  await phone.tap('Confirm cancel');
  await phone.sees('Visit cancelled');
  expect(await patient.reread(visit)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'I feel better',
  });

  await phone.tap('Back');
  await phone.sees('No upcoming visits');
  await phone.openTab('Past');
  await phone.sees('Cancelled');
});

test('a freed slot reaches a watcher on Home, and two taps move the visit', async ({
  phone,
  patient,
  town,
  clinic,
}) => {
  const other = await clinic.addPatient();
  const earlier = await ok(other.book(await town.addSlot(february(4))));
  const visit = await ok(patient.book(await town.addSlot(february(18))));
  // Sooner still, but the patient has passed it over already.
  await town.addSlot(february(1, '15:00'));
  await phone.signIn(patient);
  await phone.tap(/Next visit/, /Tell me if an earlier slot opens/);
  await phone.sees('Watching for an earlier slot');
  await phone.tap('Back');

  await ok(other.cancel(earlier));
  await phone.tap(/An earlier slot opened/);
  await phone.tap('Book this', 'Confirm new time');
  await phone.sees('Your visit is moved');
  expect((await patient.reread(visit)).slotId).toBe(earlier.slotId);

  await phone.tap('Done');
  await phone.lacks('An earlier slot opened');
  await phone.openTab('Visits');
  await phone.tap(/Slot watches/, 'Stop');
  await phone.sees('No slot watches');
});

test('booking a watched type says that the watch now looks for something earlier', async ({
  phone,
  patient,
  town,
}) => {
  await town.addSlot(february(18));
  await phone.signIn(patient);
  await phone.tap(/^Book,/, 'Warszawa', /^Dermatology/, /Tell me if an earlier slot opens/);
  await phone.sees('Watching for an earlier slot');
  await phone.tap('Book this', 'Confirm booking');
  await phone.sees(
    'Your visit is booked',
    'Watching for an earlier slot',
    'before Thu 18 Feb, 09:00',
  );
});

test.describe('on a phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("times are the clinic's on both sides of a clock change, and the calendar gets the true instant", async ({
    phone,
    patient,
    town,
  }) => {
    await town.addSlots('2027-03-27T08:00Z', '2027-03-29T07:00Z');
    await phone.signIn(patient);
    await phone.tap(/^Book,/, 'Warszawa');
    await phone.sees('Sat 27 Mar 09:00');
    await phone.tap(/^Dermatology/);
    await phone.sees('09:00', "Times are the clinic's");
    await phone.tap('Show later slots');
    await phone.choose(/Mon 29 Mar/);
    await phone.choose('09:00');
    await phone.tap('Book this');
    await phone.sees('Mon 29 March, 09:00');

    await phone.tap('Confirm booking', 'Add to calendar');
    await phone.sees('Arnika visit, 2027-03-29T07:00:00.000Z to 2027-03-29T07:20:00.000Z');
    await phone.tap('Close', 'Done');
    await phone.sees('Mon 29 Mar, 09:00', "clinic's time");
    await phone.openTab('Visits');
    await phone.sees('Mon 09:00');
  });
});
