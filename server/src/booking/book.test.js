import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clinicForThisFile, february, idsOf, ok, refused } from '@arnika/test/serverTest';

const clinic = await clinicForThisFile();
const arrive = async () => [await clinic.addTown(), await clinic.addPatient()];

function tally(answers) {
  const counts = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

test('a booking shows on Home with the slot that was offered, and to nobody else', async () => {
  const [town, patient] = await arrive();
  await town.addSlot(february(3));
  const offered = await patient.earliest(town.search);
  const visit = await ok(patient.book(offered));

  assert.deepEqual(visit.slot, { ...offered, state: 'taken' });
  assert.deepEqual(
    [visit.status, visit.paymentStatus, visit.changeableUntil],
    ['booked', 'unpaid', february(2)],
  );
  assert.deepEqual((await ok(patient.get('/home'))).nextAppointment, visit);

  const stranger = await clinic.addPatient();
  await refused(stranger.get(`/appointments/${visit.id}`), 'not_found');
  await refused(stranger.move(visit, offered), 'not_found');
  await refused(stranger.cancel(visit), 'not_found');
});

test('of 20 patients who confirm one slot at once, one gets it', async () => {
  const slot = await (await clinic.addTown()).addSlot(february(3));
  const patients = await clinic.addPatients(20);
  assert.deepEqual(tally(await Promise.all(patients.map((patient) => patient.book(slot)))), {
    201: 1,
    409: 19,
  });
});

test('a doctor who offers one hour under two types is booked once', async () => {
  const [town, onlooker] = await arrive();
  const scan = { consultationTypeId: (await clinic.addType()).id };
  const slots = [
    await town.addSlot(february(3, '09:00')),
    await town.addSlot(february(3, '09:10'), scan),
  ];
  const patients = await clinic.addPatients(20);

  const answers = await Promise.all(patients.map((patient, n) => patient.book(slots[n % 2])));
  assert.deepEqual(tally(answers), { 201: 1, 409: 19 });
  const types = await onlooker.list('/consultation-types', town.search);
  assert.deepEqual(
    types.map((type) => type.earliest),
    [null, null],
  );
});

test("PostgreSQL itself refuses a claim that overlaps a doctor's booking", async () => {
  const [town, patient] = await arrive();
  const [booked, overlapping] = await town.addSlots(february(3, '09:00'), february(3, '09:10'));
  await ok(patient.book(booked));
  const insert = clinic.database.sequelize.query(
    'INSERT INTO claims SELECT id, doctor_id, tstzrange(start_at, end_at), $2, NULL, now() FROM slots WHERE id = $1',
    { bind: [overlapping.id, patient.id] },
  );
  await assert.rejects(insert, { name: 'SequelizeExclusionConstraintError' });
});

test('of 20 bookings that one patient makes at once, five succeed', async () => {
  const [town, patient] = await arrive();
  const slots = await town.addSlots(...Array.from({ length: 20 }, (_, n) => february(3 + n)));
  assert.deepEqual(tally(await Promise.all(slots.map((slot) => patient.book(slot)))), {
    201: 5,
    422: 15,
  });
  await refused(patient.hold(await patient.earliest(town.search)), 'too_many_upcoming');
});

test("a type is booked once on a facility's day, and two visits never overlap", async () => {
  const [town, patient] = await arrive();
  const [early, late, eve] = await town.addSlots(
    february(4, '00:30'),
    february(4, '23:30'),
    february(3, '23:30'),
  );
  await ok(patient.book(early));
  await refused(patient.book(late), 'same_type_same_day');
  await ok(patient.book(eve));

  const elsewhere = await clinic.addTown();
  const [during, justAfter] = await elsewhere.addSlots(february(4, '00:40'), february(4, '00:50'));
  await refused(patient.hold(during), 'overlaps_visit');
  assert.equal((await patient.earliest(elsewhere.search)).id, justAfter.id);
});

test('a repeated key books once, even at the same moment', async () => {
  const [town, patient] = await arrive();
  const [slot, another] = await town.addSlots(february(3), february(4));
  const key = { 'Idempotency-Key': 'one tap' };
  const answers = await Promise.all([1, 2, 3, 4, 5].map(() => patient.book(slot, {}, key)));

  assert.deepEqual(tally(answers), { 201: 5 });
  assert.deepEqual(
    [...new Set(answers.map(({ body }) => body.id))],
    idsOf(await patient.list('/appointments')),
  );
  assert.equal((await ok((await clinic.addPatient()).book(another, {}, key))).slotId, another.id);
});

test('a visit is booked at the price that the patient saw, and keeps it', async () => {
  const [town, patient] = await arrive();
  const slot = await town.addSlot(february(3));
  await refused(patient.book(slot, { priceMinor: 15000 }), 'price_changed');
  const visit = await ok(patient.book(slot, { priceMinor: 20000 }));

  await clinic.publish('consultation-types', { ...town.type, priceMinor: 99900 });
  const kept = await patient.reread(visit);
  assert.deepEqual([kept.priceMinor, kept.slot.priceMinor], [20000, 20000]);
});

test('a telephone consultation cannot be paid at the visit', async () => {
  const town = await clinic.addTown({ type: { mode: 'telephone' } });
  await refused(
    (await clinic.addPatient()).book(await town.addSlot(february(3))),
    'prepayment_required',
  );
});

test('visits are paged, and become past when they start or are cancelled', async () => {
  const [town, patient] = await arrive();
  const visits = [];
  for (const day of [3, 4, 5, 6, 7])
    visits.push(await ok(patient.book(await town.addSlot(february(day)))));
  await ok(patient.cancel(visits[4]));
  clinic.clock.set(february(3));

  const first = await ok(patient.get('/appointments', { limit: 2 }));
  const second = await ok(patient.get('/appointments', { limit: 2, cursor: first.nextCursor }));
  assert.deepEqual(idsOf([...first.items, ...second.items]), idsOf(visits.slice(1, 4)));
  assert.equal(second.nextCursor, null);
  assert.deepEqual(
    idsOf(await patient.list('/appointments', { scope: 'past' })),
    idsOf([visits[4], visits[0]]),
  );
});
