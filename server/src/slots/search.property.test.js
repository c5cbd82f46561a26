import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@arnika/rules/time';
import { clinicForThisFile, idsOf } from '@arnika/test/serverTest';
import fc from 'fast-check';

const clinic = await clinicForThisFile();

const onWall = (instant) => {
  const [day, time] = new Date(instant)
    .toLocaleString('sv', { timeZone: 'Europe/Warsaw' })
    .split(' ');
  return { day, time: time.slice(0, 5), weekday: new Date(day).getUTCDay() || 7 };
};
const overlap = (one, other) => one.startAt < other.endAt && other.startAt < one.endAt;
const sharesDoctor = (one, other) => one.doctorId === other.doctorId && overlap(one, other);

/** The rules as the manual states them, tried on every slot. */
function bruteForce({ slots, visits, holds }, patient, search) {
  const now = clinic.clock.in(0);
  const liveHolds = [...holds].filter(([, hold]) => hold.heldUntil > now);
  const others = [...visits.values()].filter(({ id }) => id !== search.appointmentId);
  const own = others.filter(({ patientId }) => patientId === patient.id).map((visit) => visit.slot);

  const isOffered = (slot) => {
    const { day, time, weekday } = onWall(slot.startAt);
    const isHeldByThem = liveHolds.some(
      ([id, hold]) => id === patient.id && hold.slot.id === slot.id,
    );
    const repeatsType = (mine) =>
      mine.startAt > now &&
      mine.consultationTypeId === search.typeId &&
      onWall(mine.startAt).day === day;
    return (
      slot.consultationTypeId === search.typeId &&
      slot.doctorId === (search.doctorId ?? slot.doctorId) &&
      slot.facilityId === (search.facilityId ?? slot.facilityId) &&
      time >= (search.from ?? '00:00') &&
      time < (search.until ?? '24:00') &&
      (search.weekdays?.includes(weekday) ?? true) &&
      slot.startAt > now &&
      slot.startAt <= clinic.clock.in(90 * DAY) &&
      (slot.startAt >= clinic.clock.in(2 * HOUR) || isHeldByThem) &&
      slot.id !== visits.get(search.appointmentId)?.slotId &&
      !others.some((visit) => sharesDoctor(visit.slot, slot)) &&
      !liveHolds.some(([id, hold]) => id !== patient.id && sharesDoctor(hold.slot, slot)) &&
      !own.some((mine) => overlap(mine, slot) || repeatsType(mine))
    );
  };
  return slots
    .filter(isOffered)
    .sort((one, other) => (one.startAt + one.id < other.startAt + other.id ? -1 : 1));
}

const oneOfTwo = fc.nat(1);
const sometimes = (value) => fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, value);
const slotPlans = fc.record({
  // Clustered, so that slots overlap: by the lead time, both midnights and the change, and the window's end.
  hours: fc.constantFrom(1.5, 26, 30.5, 33, 54.5, 60, 90 * 24 - 0.5),
  steps: fc.nat(18),
  minutes: fc.constantFrom(15, 30, 60),
  doctor: oneOfTwo,
  facility: oneOfTwo,
  type: oneOfTwo,
});
const stepPlans = fc.record({
  action: fc.constantFrom('hold', 'hold', 'book', 'book', 'move', 'cancel', 'wait'),
  patient: fc.nat(2),
  slot: fc.nat(29),
  searcher: fc.nat(2),
  type: oneOfTwo,
  isMoving: fc.boolean(),
  doctor: sometimes(oneOfTwo),
  facility: sometimes(oneOfTwo),
  from: sometimes(fc.constantFrom('00:15', '02:00', '02:30')),
  until: sometimes(fc.constantFrom('03:00', '03:30', '19:30')),
  weekdays: sometimes(fc.constantFrom('7', '1,6', '5,7')),
});

async function act({ slots, visits, holds }, patient, step) {
  const slot = slots[step.slot];
  const visit = [...visits.values()].find(({ patientId }) => patientId === patient.id);
  const answer = await {
    hold: () => patient.hold(slot, { appointmentId: step.isMoving ? visit?.id : undefined }),
    book: () => patient.book(slot),
    move: () => visit && patient.move(visit, slot),
    cancel: () => visit && patient.cancel(visit),
    wait: () => clinic.clock.advance(6 * MINUTE),
  }[step.action]();
  if (!answer?.ok) return;

  const hold = holds.get(patient.id);
  if (step.action === 'hold') {
    holds.set(patient.id, { ...answer.body, visitId: step.isMoving && visit?.id });
  } else if (step.action === 'cancel') {
    visits.delete(visit.id);
    if (hold?.visitId === visit.id) holds.delete(patient.id);
  } else if (answer.body.slotId !== visit?.slotId) {
    visits.set(answer.body.id, answer.body);
    if (hold && sharesDoctor(hold.slot, slot)) holds.delete(patient.id);
  }
}

async function checkHistory(slotsPlanned, steps) {
  const town = await clinic.addTown();
  const doctors = [town.doctor, await clinic.addDoctor()];
  const types = [town.type, await clinic.addType()];
  const facilities = [town.facility, await clinic.addFacility({ cityId: town.city.id })];
  const patients = await clinic.addPatients(3);
  const slots = await clinic.publishAll(
    'slots',
    slotsPlanned.map((plan) =>
      town.slotAt(clinic.clock.in(plan.hours * HOUR + plan.steps * 5 * MINUTE), {
        minutes: plan.minutes,
        doctorId: doctors[plan.doctor].id,
        facilityId: facilities[plan.facility].id,
        consultationTypeId: types[plan.type].id,
      }),
    ),
  );
  const world = { slots, visits: new Map(), holds: new Map() };

  for (const step of steps) {
    await act(world, patients[step.patient], step);

    const patient = patients[step.searcher];
    const ownVisit = [...world.visits.values()].find(
      (visit) => visit.patientId === patient.id && visit.consultationTypeId === types[step.type].id,
    );
    const search = {
      cityId: town.city.id,
      typeId: types[step.type].id,
      doctorId: doctors[step.doctor]?.id,
      facilityId: facilities[step.facility]?.id,
      appointmentId: step.isMoving ? ownVisit?.id : undefined,
      from: step.from,
      until: step.until,
      weekdays: step.weekdays,
    };
    const expected = bruteForce(world, patient, search);
    assert.equal((await patient.earliest(search))?.id, expected[0]?.id);

    const days = await patient.list('/slots/days', search);
    const page = (await patient.get('/slots/days', { ...search, dayCount: 2 })).body;
    const rest = page.nextCursor
      ? await patient.list('/slots/days', { ...search, cursor: page.nextCursor })
      : [];
    assert.deepEqual([...page.items, ...rest], days);

    const slotsByDay = await Promise.all(
      days.map(({ day }) => patient.list('/slots', { ...search, day })),
    );
    assert.deepEqual(idsOf(slotsByDay.flat()), idsOf(expected));
    assert.deepEqual(
      days.flatMap(({ day, count }) => Array(count).fill(day)),
      expected.map((slot) => onWall(slot.startAt).day),
    );
  }
}

for (const [season, friday] of [
  ['spring', '2027-03-26T15:00Z'],
  ['autumn', '2027-10-29T15:00Z'],
]) {
  test(`the search equals a brute-force one across the ${season} clock change`, () =>
    fc.assert(
      fc
        .asyncProperty(
          fc.array(slotPlans, { minLength: 30, maxLength: 30 }),
          fc.array(stepPlans, { minLength: 20, maxLength: 20 }),
          checkHistory,
        )
        .beforeEach(() => clinic.clock.set(friday)),
      { seed: Date.parse(friday), numRuns: 12, endOnFailure: true, unbiased: true },
    ));
}
