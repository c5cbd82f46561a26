import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '@arnika/rules/time';
import {
  clinicForThisFile,
  february,
  idsOf,
  invalidFields,
  ok,
  refused,
} from '@arnika/test/serverTest';

const clinic = await clinicForThisFile();
const arrive = async () => [await clinic.addTown(), await clinic.addPatient()];

test('the earliest slot is two hours away or more, in any facility of the city', async () => {
  const [town, patient] = await arrive();
  const annex = await clinic.addFacility({ cityId: town.city.id, name: 'Annex' });
  await town.addSlots(clinic.clock.in(HOUR), clinic.clock.in(2 * HOUR - 1), february(2, '10:00'));
  await town.addSlot(february(2, '09:00'), { facilityId: annex.id, priceMinor: 30000 });

  const { startAt, facility, priceMinor } = await patient.earliest(town.search);
  assert.deepEqual([startAt, facility.name, priceMinor], [february(2, '09:00'), 'Annex', 30000]);
  const onTheDot = await town.addSlot(clinic.clock.in(2 * HOUR));
  assert.equal((await patient.earliest(town.search)).id, onTheDot.id);
});

test('the search looks 90 days ahead', async () => {
  const [town, patient] = await arrive();
  const slot = await town.addSlot(clinic.clock.in(90 * DAY + 1));
  assert.equal(await patient.earliest(town.search), null);
  await refused(patient.book(slot), 'slot_unavailable');
  clinic.clock.advance(1);
  assert.equal((await patient.earliest(town.search)).id, slot.id);
});

test("days are the facility's", async () => {
  const [town, patient] = await arrive();
  const [, afterMidnight, morning] = await town.addSlots(
    february(3, '23:30'),
    february(4, '00:30'),
    february(4),
  );
  assert.deepEqual(await patient.list('/slots/days', town.search), [
    { day: '2027-02-03', count: 1 },
    { day: '2027-02-04', count: 2 },
  ]);
  assert.deepEqual(
    idsOf(await patient.list('/slots', { ...town.search, day: '2027-02-04' })),
    idsOf([afterMidnight, morning]),
  );
});

test('other cities offer their earliest slot of the type, soonest first', async () => {
  const [town, patient] = await arrive();
  const ofType = { consultationTypeId: town.type.id };
  const [far, near] = [await clinic.addTown(), await clinic.addTown()];
  await town.addSlot(february(2));
  await near.addSlot(february(5), ofType);
  const expected = [
    await near.addSlot(february(4), ofType),
    await far.addSlot(february(9), ofType),
  ];
  assert.deepEqual(idsOf(await patient.list('/slots/elsewhere', town.search)), idsOf(expected));
});

test('a doctor who is booked out can still be chosen as a filter', async () => {
  const [town, patient] = await arrive();
  await ok(patient.book(await town.addSlot(february(3))));
  const { doctors, facilities } = await ok(patient.get('/slots/filters', town.search));
  assert.deepEqual(idsOf([...doctors, ...facilities]), idsOf([town.doctor, town.facility]));
});

test("bad filters are named, and a stranger's visit is not found", async () => {
  const [town, patient] = await arrive();
  const search = (filters) => patient.get('/slots/earliest', { ...town.search, ...filters });
  assert.deepEqual(await invalidFields(search({ from: '25:00', weekdays: '1,8' })), [
    'from',
    'weekdays.1',
  ]);
  assert.deepEqual(await invalidFields(search({ from: '17:00', until: '9:00' })), ['until']);

  const visit = await ok((await clinic.addPatient()).book(await town.addSlot(february(3))));
  await refused(search({ appointmentId: visit.id }), 'not_found');
});
