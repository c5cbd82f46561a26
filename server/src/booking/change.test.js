import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clinicForThisFile, february, ok, refused } from '@arnika/test/serverTest';

const clinic = await clinicForThisFile();

async function bookedAt(startAt) {
  const town = await clinic.addTown();
  const [patient, other] = await clinic.addPatients(2);
  return { town, patient, other, visit: await ok(patient.book(await town.addSlot(startAt))) };
}

test('a move keeps the id, frees the old slot, and can be repeated', async () => {
  const { town, patient, other, visit } = await bookedAt(february(4));
  const soon = await town.addSlot(february(1, '15:00'), { priceMinor: 25000 });
  const moved = await ok(patient.move(visit, soon));

  assert.deepEqual(
    [moved.id, moved.status, moved.slot.startAt, moved.priceMinor],
    [visit.id, 'rescheduled', soon.startAt, 25000],
  );
  assert.deepEqual(await ok(patient.move(visit, soon)), moved);
  assert.deepEqual(await other.earliest(town.search), { ...visit.slot, state: 'free' });
});

test('with five upcoming visits, one still moves within its day', async () => {
  const { town, patient, visit } = await bookedAt(february(4, '15:00'));
  for (const day of [5, 6, 7, 8]) await ok(patient.book(await town.addSlot(february(day))));
  await town.addSlot(february(4, '16:00'));

  const later = await patient.earliest({ ...town.search, appointmentId: visit.id });
  await ok(patient.hold(later, { appointmentId: visit.id }));
  assert.equal((await ok(patient.move(visit, later))).id, visit.id);
});

test("a visit moves by ten minutes, into its own doctor's overlapping slot", async () => {
  const { town, patient, other, visit } = await bookedAt(february(4, '15:00'));
  const overlapping = await town.addSlot(february(4, '15:10'));
  await ok(patient.hold(overlapping, { appointmentId: visit.id }));
  await ok(patient.delete(`/slots/${overlapping.id}/hold`));
  await refused(other.book(visit.slot), 'slot_unavailable');

  await ok(patient.move(visit, overlapping));
  assert.equal(await other.earliest(town.search), null);
});

test('a move that fails keeps the old slot', async () => {
  const { town, patient, other, visit } = await bookedAt(february(4));
  const rival = await ok(other.book(await town.addSlot(february(5))));
  const wanted = await town.addSlot(february(6));
  await refused(
    patient.move(visit, await (await clinic.addTown()).addSlot(february(6))),
    'different_type',
  );

  const [first, second] = await Promise.all([
    patient.move(visit, wanted),
    other.move(rival, wanted),
  ]);
  assert.deepEqual([first.status, second.status].sort(), [200, 409]);
  const [loser, kept] = first.ok ? [other, rival] : [patient, visit];
  assert.deepEqual(await loser.reread(kept), kept);
  await refused((await clinic.addPatient()).book(kept.slot), 'slot_unavailable');
});

test('a visit that moved twice is cancelled once, and then moves no more', async () => {
  const { town, patient, other, visit } = await bookedAt(february(4));
  const slots = await town.addSlots(february(5), february(3));
  for (const slot of slots) await ok(patient.move(visit, slot));
  const cancelled = await ok(patient.cancel(visit));
  assert.deepEqual([cancelled.status, cancelled.cancelReason], ['cancelled', 'I feel better']);

  await ok(other.book(slots[1]));
  assert.deepEqual(await ok(patient.cancel(visit)), cancelled);
  await refused(patient.book(slots[1]), 'slot_unavailable');
  await refused(patient.move(visit, slots[0]), 'not_active');
});

test('23.5 hours before a visit is too late, though the clocks change overnight', async () => {
  const { town, patient, visit } = await bookedAt('2027-03-28T07:00Z');
  const later = await town.addSlot('2027-03-30T07:00Z');
  clinic.clock.set('2027-03-27T07:30Z');

  await refused(patient.cancel(visit), 'past_cutoff');
  await refused(patient.move(visit, later), 'past_cutoff');
  await refused(patient.hold(later, { appointmentId: visit.id }), 'past_cutoff');
  assert.deepEqual(await patient.reread(visit), visit);
});
