import assert from 'node:assert/strict';
import { test } from 'node:test';
import { after, HOUR, MINUTE } from '@arnika/rules/time';
import { clinicForThisFile, february, idsOf, ok, refused } from '@arnika/test/serverTest';

const clinic = await clinicForThisFile();
const arrive = async () => [await clinic.addTown(), ...(await clinic.addPatients(2))];

test('a hold hides a slot from others for ten minutes, and not from its holder', async () => {
  const [town, anna, bruno] = await arrive();
  const slot = await town.addSlot(february(3));
  const { heldUntil } = await ok(anna.hold(slot));
  assert.equal(heldUntil, clinic.clock.in(10 * MINUTE));

  assert.equal((await anna.earliest(town.search)).id, slot.id);
  assert.equal(await bruno.earliest(town.search), null);
  await refused(bruno.book(slot), 'slot_unavailable');
  clinic.clock.advance(10 * MINUTE);
  assert.equal((await bruno.earliest(town.search)).id, slot.id);
  await ok(anna.book(slot));
});

test("A's hold lapses, B holds, A confirms: A is refused and B's hold stands", async () => {
  const [town, anna, bruno] = await arrive();
  const slot = await town.addSlot(february(3));
  await ok(anna.hold(slot));
  clinic.clock.advance(11 * MINUTE);
  await ok(bruno.hold(slot));

  await refused(anna.book(slot), 'slot_unavailable');
  await ok(anna.delete(`/slots/${slot.id}/hold`));
  assert.equal(await anna.earliest(town.search), null);
  await ok(bruno.book(slot));
});

test('a slot held 2 h 03 min ahead is booked four minutes later', async () => {
  const [town, anna] = await arrive();
  const slot = await town.addSlot(clinic.clock.in(2 * HOUR + 3 * MINUTE));
  await ok(anna.hold(slot));
  clinic.clock.advance(4 * MINUTE);
  assert.equal((await anna.earliest(town.search)).id, slot.id);
  await ok(anna.book(slot));
});

test('a new hold replaces the last, and releasing frees a hold but never a booking', async () => {
  const [town, anna, bruno] = await arrive();
  const [first, second] = await town.addSlots(february(3, '09:00'), february(3, '10:00'));
  const freeToBruno = async () =>
    idsOf(await bruno.list('/slots', { ...town.search, day: '2027-02-03' }));
  await ok(anna.hold(first));
  await ok(anna.hold(second));
  assert.deepEqual(await freeToBruno(), [first.id]);

  await ok(anna.delete(`/slots/${second.id}/hold`));
  await ok(anna.book(first));
  await ok(anna.delete(`/slots/${first.id}/hold`));
  assert.deepEqual(await freeToBruno(), [second.id]);
});

test('a lost hold sets the next matching slot aside for two minutes', async () => {
  const [town, anna, bruno] = await arrive();
  const [lost, , evening] = await town.addSlots(
    february(3, '17:00'),
    february(4, '09:00'),
    february(4, '18:00'),
  );
  const afterWork = { ...town.search, from: '17:00' };
  await ok(anna.book(lost));

  const { next } = await refused(
    bruno.hold(lost, { orNext: { from: '17:00' } }),
    'slot_unavailable',
  );
  assert.equal(next.id, evening.id);
  assert.equal(await anna.earliest(afterWork), null);
  clinic.clock.advance(2 * MINUTE);
  assert.equal((await anna.earliest(afterWork)).id, evening.id);

  assert.equal((await bruno.hold(lost, { orNext: { from: '20:00' } })).body.next, null);
});

test('200 patients who press one slot each have their own after one request', async () => {
  const town = await clinic.addTown();
  const crowd = await clinic.addPatients(200);
  const slots = await town.addSlots(...crowd.map((_, n) => after(february(3), n * 20 * MINUTE)));

  const answers = await Promise.all(crowd.map((patient) => patient.hold(slots[0], { orNext: {} })));
  const theirs = answers.map(({ body }) => body.slot ?? body.next);
  assert.equal(answers.filter((answer) => answer.ok).length, 1);
  assert.deepEqual(idsOf(theirs).sort(), idsOf(slots).sort());
  await Promise.all(crowd.map((patient, n) => ok(patient.book(theirs[n]))));
});
