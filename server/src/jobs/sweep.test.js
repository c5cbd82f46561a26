import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '@arnika/rules/time';
import { clinicForThisFile } from '@arnika/test/serverTest';
import { schedule } from './schedule.js';
import { createSweep } from './sweep.js';

const clinic = await clinicForThisFile();
const add = (kind, ...jobs) =>
  schedule({ database: clinic.database, now: clinic.clock.now() }, kind, jobs);
const sweepOf = (...workers) => createSweep(workers, clinic);

test('two servers run each job once', async () => {
  const done = [];
  const worker = { kind: 'shared', run: async ({ n }) => void done.push(n) };
  const numbers = [...Array(40).keys()];
  await add('shared', ...numbers.map((n) => ({ payload: { n } })));
  await Promise.all([sweepOf(worker).runDue(), sweepOf(worker).runDue()]);
  assert.deepEqual(
    done.sort((one, other) => one - other),
    numbers,
  );
});

test('a failing job is tried again after seconds, then less often, up to its limit', async (t) => {
  const run = t.mock.fn(() => Promise.reject(new Error('down')));
  const sweep = sweepOf({ kind: 'failing', run, maxFailures: 3 });
  await add('failing', { payload: {} });

  const attempts = [];
  for (const wait of [0, 5 * SECOND, 5 * SECOND, 5 * SECOND, HOUR]) {
    clinic.clock.advance(wait);
    await sweep.runDue();
    attempts.push(run.mock.callCount());
  }
  assert.deepEqual(attempts, [1, 2, 2, 3, 3]);
});

test('a hung job delays no other kind, and passes to another server when its lease ends', async (t) => {
  const events = new EventEmitter();
  const hung = { kind: 'hung', run: () => new Promise(() => events.emit('hanging')) };
  const quick = { kind: 'quick', run: async () => void events.emit('done') };
  await Promise.all([add('hung', { payload: {} }), add('quick', { payload: {} })]);
  sweepOf(hung, quick).runDue();
  await Promise.all([once(events, 'hanging'), once(events, 'done')]);

  const run = t.mock.fn();
  const survivor = sweepOf({ kind: 'hung', run });
  await survivor.runDue();
  assert.equal(run.mock.callCount(), 0);
  clinic.clock.advance(MINUTE);
  await survivor.runDue();
  assert.equal(run.mock.callCount(), 1);
});

test('a job that is scheduled anew while it runs is run again', async () => {
  const seen = [];
  async function run({ round }) {
    seen.push(round);
    if (round === 1) await add('keyed', { key: 'same', payload: { round: 2 } });
  }
  await add('keyed', { key: 'same', payload: { round: 1 } });
  await sweepOf({ kind: 'keyed', run }).runDue();
  assert.deepEqual(seen, [1, 2]);
});
