import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@arnika/rules/time';
import { clinicForThisFile, february, ok } from '@arnika/test/serverTest';
import { housekeepingJob } from './housekeeping.js';

const clinic = await clinicForThisFile();

test('dead sessions, lapsed holds and past slots are cleared away, and visits stay whole', async () => {
  const town = await clinic.addTown();
  const [regular, lapsed] = await clinic.addPatients(2);
  const [past, , held, ahead] = await town.addSlots(
    february(2),
    february(3),
    february(20),
    february(21),
  );
  const visit = await ok(regular.book(past));
  await Promise.all([ok(regular.book(ahead)), ok(lapsed.hold(held))]);

  async function leftAfter(days) {
    clinic.clock.advance(days * DAY);
    await clinic.settle();
    assert.deepEqual(await regular.reread(visit), visit);
    return Promise.all(['Slot', 'Claim', 'Session'].map((model) => clinic.database[model].count()));
  }
  assert.deepEqual(await leftAfter(10), [2, 1, 2]);
  assert.deepEqual(await leftAfter(81), [0, 0, 1]);
});

test("cancelling an old visit does not free the slot that has taken over its slot's id", async () => {
  const town = await clinic.addTown();
  const [anna, bruno] = await clinic.addPatients(2);
  const old = await ok(anna.book(await town.addSlot(february(2))));
  clinic.clock.advance(5 * DAY);
  await housekeepingJob.run({}, clinic);

  const reused = await town.addSlot(february(20), { id: old.slotId });
  await ok(bruno.book(reused));
  await ok(clinic.amendAtDesk(old, { status: 'cancelled' }));
  assert.equal((await anna.book(reused)).status, 409);
});
