import { HOUR, MINUTE } from '@arnika/rules/time';
import { PHONE } from '../browser/chromium.js';
import { expect, february, ok, test } from '../browser/fixtures.js';
import { installApp } from '../browser/phone.js';

const findSlot = (phone) => phone.tap(/^Book,/, 'Warszawa', /^Dermatology/);

test('Earliest slot', async ({ phone, patient, town, clinic }) => {
  await town.addSlots(clinic.clock.in(HOUR), february(2, '09:00'));
  await phone.signIn(patient);
  await findSlot(phone);
  await phone.sees(
    'Tomorrow',
    'Tuesday 2 February',
    '09:00',
    'Dr Joanna Wrona',
    'Wola Centre',
    '200 zł',
  );

  await phone.tap('Book this');
  await phone.sees(/Held for you for 9:5\d/, 'less than 24 hours away');
  await phone.tap('Confirm booking');
  await phone.sees('Your visit is booked');

  await phone.open();
  await phone.enterPassword(patient.account);
  await phone.sees('Next visit · tomorrow', 'Tue 2 Feb, 09:00');
});

test('No availability', async ({ phone, patient, town, clinic }) => {
  await town.addSlot('2027-05-10T08:00Z');
  await town.addSlot(february(3), {
    consultationTypeId: (await clinic.addType({ mode: 'telephone' })).id,
  });
  await (
    await clinic.addTown({ name: 'Łódź' })
  ).addSlot(february(5), { consultationTypeId: town.type.id });
  await phone.signIn(patient);
  await findSlot(phone);

  await phone.sees(
    'No availability – try another city or type',
    'Tell me if a slot opens',
    'Telephone · 200 zł',
  );
  await phone.tap(/^Łódź/);
  await phone.sees('Friday 5 February');
});

test('Concurrent booking', async ({ phone, patient, town, clinic, browser }) => {
  await town.addSlots(february(3, '09:00'), february(3, '11:00'));
  const rival = await installApp(await browser.newPage(PHONE), clinic.url);
  const phones = [phone, rival];
  await Promise.all([phone.signIn(patient), rival.signIn(await clinic.addAccount())]);
  await Promise.all(phones.map((each) => findSlot(each).then(() => each.sees('09:00'))));

  await Promise.all(
    phones.map((each) =>
      each.tap('Book this').then(() => each.sees(/Held for you|Slot no longer available/)),
    ),
  );
  const [winner, loser] = (await phone.text('Held for you').count()) ? phones : phones.toReversed();
  await winner.tap('Confirm booking');
  await winner.sees('Your visit is booked');
  await loser.sees('Slot no longer available', '11:00');
  expect(await clinic.database.Appointment.count()).toBe(1);
  await browser.contexts().at(-1).close();
});

test('a returning patient books in four taps, and books again in three', async ({
  phone,
  patient,
  town,
  clinic,
}) => {
  await town.addSlots(february(3), february(4));
  await phone.signIn(patient);
  await phone.tap(/^Book,/, 'Warszawa');
  await phone.open();
  await phone.enterPassword(patient.account);

  phone.taps = 0;
  await phone.tap(/^Book,/, /^Dermatology/, 'Book this', 'Confirm booking');
  await phone.sees('Your visit is booked');
  expect(phone.taps).toBe(4);

  await ok(clinic.amendAtDesk((await patient.list('/appointments'))[0], { status: 'completed' }));
  await phone.tap('Done');
  await phone.leaveAndReturn();
  phone.taps = 0;
  await phone.tap(/^Dermatology In person/, 'Book this', 'Confirm booking');
  await phone.sees('Your visit is booked', 'Thu 4 February');
  expect(phone.taps).toBe(3);
});

test('search ignores case and accents, and the city changes from the list of types', async ({
  phone,
  patient,
  town,
  clinic,
}) => {
  const { city } = await clinic.addTown({
    name: 'Łódź',
    type: { specialty: 'Internista dla dorosłych' },
  });
  await clinic.addType({ specialty: 'Pediatra', cityIds: [city.id] });
  await phone.signIn(patient);
  await phone.tap(/^Book,/);
  await phone.fill('Search for a city', 'lodz');
  await phone.lacks(town.city.name);
  await phone.tap('Łódź');
  await phone.sees('Pediatra');
  await phone.fill('Search for a type', ' DOROSLYCH');
  await phone.lacks('Pediatra');
  await phone.sees('Internista dla dorosłych');

  await phone.tap('Clear the search', /change city/);
  await phone.choose('Warszawa');
  await phone.sees('Dermatology');
});

test('filters narrow the earliest slot and the later ones', async ({
  phone,
  page,
  patient,
  town,
  clinic,
}) => {
  const professor = {
    doctorId: (await clinic.addDoctor({ displayName: 'Prof. Tomasz Kruk' })).id,
    priceMinor: 30000,
  };
  const annex = {
    facilityId: (await clinic.addFacility({ cityId: town.city.id, name: 'Annex' })).id,
  };
  await town.addSlot(february(3, '09:00'), annex);
  await town.addSlots(february(3, '17:00'), february(4, '17:20'), february(11, '18:00'));
  await town.addSlot(february(11, '18:20'), professor);
  await phone.signIn(patient);
  await findSlot(phone);

  await phone.tap('Time');
  await page.getByLabel('From').selectOption('16:30');
  await phone.tap('Apply', 'Days');
  await phone.find('checkbox', 'Thu').click();
  await phone.tap('Apply');
  await phone.sees('Thursday 4 February', '17:20');

  await phone.tap('Show later slots');
  await phone.choose('Thu 11 Feb 2 free');
  await phone.choose('18:20');
  await phone.sees('Thu 11 Feb, 18:20 · Prof. Tomasz Kruk · 300 zł');

  await phone.tap('Back', 'Doctor');
  await phone.choose('Prof. Tomasz Kruk');
  await phone.sees('Thursday 11 February');
  await phone.tap('Centre');
  await phone.choose(/Annex/);
  await phone.tap('Clear the filters');
  await phone.sees('Wednesday 3 February', '09:00');
});

test('Back releases a hold, and one that lapses is tried again with a tap', async ({
  phone,
  patient,
  town,
  clinic,
  travelTo,
}) => {
  const [slot, next] = await town.addSlots(february(3), february(4));
  const other = await clinic.addPatient();
  const freeToOther = async () => (await other.earliest(town.search)).id;
  await phone.signIn(patient);
  await findSlot(phone);
  await phone.tap('Book this');
  await phone.sees('Held for you');
  expect(await freeToOther()).toBe(next.id);
  await phone.tap('Back');
  await expect.poll(freeToOther).toBe(slot.id);

  await phone.tap('Book this');
  await phone.sees('Held for you');
  await travelTo(clinic.clock.in(11 * MINUTE));
  await phone.sees('Your hold has ended');
  await phone.tap('Hold it again');
  await phone.sees('Held for you');

  clinic.clock.advance(11 * MINUTE);
  await ok(other.book(slot));
  await travelTo(clinic.clock.now());
  await phone.tap('Hold it again');
  await phone.sees('Slot no longer available', 'Thursday 4 February');
});

test('a double tap and a lost reply book once', async ({ phone, page, patient, town }) => {
  await town.addSlots(february(3), february(4));
  await phone.signIn(patient);
  await findSlot(phone);
  await phone.tap('Show later slots');
  await phone.choose('09:00');

  // Confirm appears where "Book this" was, under the second half of a double tap.
  const { x, y } = await phone.find('button', 'Book this').boundingBox();
  await phone.find('button', 'Book this').click({ trial: true });
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await phone.tap('Book this');
  await expect
    .poll(() => page.clock.runFor(20).then(() => phone.text('Held for you').count()))
    .toBe(1);
  await page.touchscreen.tap(x + 20, y + 20);
  await page.clock.resume();
  await phone.sees('Held for you for 9:58');

  await page.route('**/appointments', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await phone.find('button', 'Confirm booking').dblclick();
  await phone.sees('Something went wrong – try again');
  await phone.tap('Try again');
  await phone.sees('Your visit is booked');
  expect(await patient.list('/appointments')).toHaveLength(1);
});
