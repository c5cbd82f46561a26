import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { clinicForThisFile, february, ok } from '@arnika/test/serverTest';
import { recordChange } from './feed.js';

const clinic = await clinicForThisFile();

let cursor;
async function readOn(limit) {
  const page = await ok(clinic.get('/clinic/changes', { cursor, limit }));
  cursor = page.nextCursor;
  return page.items;
}

test("the feed tells a visit's story in order, a page at a time", async () => {
  assert.deepEqual(await readOn(), []);
  const [town, patient] = [await clinic.addTown(), await clinic.addPatient()];
  const booked = await ok(patient.book(await town.addSlot(february(3))));
  const moved = await ok(patient.move(booked, await town.addSlot(february(4))));
  const cancelled = await ok(patient.cancel(booked));

  const changes = [...(await readOn(2)), ...(await readOn(2)), ...(await readOn(2))];
  assert.deepEqual(
    changes.map(({ type, data }) => [type, data]),
    [
      ['appointment.booked', booked],
      ['appointment.rescheduled', moved],
      ['appointment.cancelled', cancelled],
    ],
  );
});

test('a change that was written first and committed last is not missed', async () => {
  const { database } = clinic;
  const write = (id, transaction) =>
    recordChange(
      { database, transaction, now: clinic.clock.now(), patient: { id } },
      'appointment.booked',
      { id },
    );
  const [slow, quick] = [randomUUID(), randomUUID()];

  const seenMeanwhile = await database.transact(async (transaction) => {
    await write(slow, transaction);
    await write(quick);
    return readOn();
  });
  assert.deepEqual(
    [...seenMeanwhile, ...(await readOn())].map(({ targetId }) => targetId),
    [quick, slow],
  );
});
