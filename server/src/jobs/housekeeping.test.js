import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@arnika/rules/time';
import { clinicForThisFile, february, ok } from '@arnika/test/serverTest';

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
