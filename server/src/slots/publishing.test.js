import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { clinicForThisFile, february, invalidFields, ok, refused } from '@arnika/test/serverTest';

const clinic = await clinicForThisFile();
const publish = (...items) => clinic.put('/clinic/slots', { items });

async function oneSlot() {
  const town = await clinic.addTown();
  const [anna, bruno] = await clinic.addPatients(2);
  return { town, anna, bruno, slot: await town.addSlot(february(3)) };
}

test('publishing a slot again unchanged frees neither its hold nor its booking', async () => {
  const { town, anna, bruno, slot } = await oneSlot();
  for (const claim of [anna.hold, anna.book]) {
    await ok(claim(slot));
    await ok(publish(slot));
    assert.equal(await bruno.earliest(town.search), null);
  }
});

test('an instant is the same in each ISO 8601 spelling, and needs its offset', async () => {
  const { anna, slot } = await oneSlot();
  await ok(anna.book(slot));
  for (const time of ['T09:00+01:00', 'T09:00:00+0100', ' 09:00:00+01', 'T08:00:00.0000000Z']) {
    await ok(publish({ ...slot, startAt: `2027-02-03${time}` }));
  }
  assert.deepEqual(await invalidFields(publish({ ...slot, startAt: '2027-02-03T09:00:00' })), [
    'items.0.startAt',
  ]);
});

test('a booked slot cannot be changed or withdrawn, and the call stores nothing', async () => {
  const { town, anna, bruno, slot } = await oneSlot();
  await ok(anna.book(slot));
  const { fields } = await refused(
    publish(town.slotAt(february(4)), { ...slot, priceMinor: 1 }),
    'slot_booked',
  );
  assert.deepEqual(Object.keys(fields), ['items.1.id']);
  await refused(clinic.delete(`/clinic/slots/${slot.id}`), 'slot_booked');
  assert.equal(await bruno.earliest(town.search), null);
});

test('changing a held slot drops the hold, and its holder is not booked at the new time', async () => {
  const { town, anna, bruno, slot } = await oneSlot();
  await ok(anna.hold(slot));
  await ok(publish(town.slotAt(february(4), { id: slot.id })));

  assert.equal((await bruno.earliest(town.search)).startAt, february(4));
  await refused(anna.book(slot, { shown: slot }), 'slot_unavailable');
});

test('withdrawing a held slot drops the hold, and can be repeated', async () => {
  const { anna, slot } = await oneSlot();
  await ok(anna.hold(slot));
  await ok(clinic.delete(`/clinic/slots/${slot.id}`));
  await ok(clinic.delete(`/clinic/slots/${slot.id}`));
  await refused(anna.book(slot), 'slot_unavailable');
});

test('a cancelled visit keeps its time when the clinic reuses the slot', async () => {
  const { town, anna, slot } = await oneSlot();
  const visit = await ok(anna.book(slot));
  await ok(anna.cancel(visit));
  await ok(publish(town.slotAt(february(9), { id: slot.id })));
  assert.equal((await anna.reread(visit)).slot.startAt, february(3));
});

test('of a booking and a change of its slot at once, exactly one succeeds', async () => {
  for (let round = 0; round < 15; round++) {
    const { town, anna, slot } = await oneSlot();
    const answers = await Promise.all([
      publish(town.slotAt(february(4), { id: slot.id })),
      anna.book(slot, { shown: slot }),
    ]);
    assert.equal(answers.filter((answer) => answer.ok).length, 1);
  }
});

test('a slot with an unknown doctor or no length is named', async () => {
  const { slot } = await oneSlot();
  assert.deepEqual(await invalidFields(publish({ ...slot, doctorId: randomUUID() })), [
    'items.0.doctorId',
  ]);
  assert.deepEqual(await invalidFields(publish({ ...slot, endAt: slot.startAt })), [
    'items.0.endAt',
  ]);
});
