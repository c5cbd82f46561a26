import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { findBreaches } from '../stress/checks.js';
import { runStorm } from '../stress/storm.js';
import { createWorld } from '../stress/world.js';

const world = await createWorld();
after(world.stop);

test('two servers lose nothing through kills, cut connections and failing outsiders', async () => {
  await runStorm(world, { seed: 'short', seconds: 8 });
  assert.deepEqual(await findBreaches(world), {});
  assert.ok(world.acknowledged.size >= 10);
});

test('the checker finds each kind of damage', async () => {
  await world.servers[0].stop('SIGKILL');
  world.acknowledged.add('never stored');
  world.feed.shift();
  world.statuses['wrong: 500'] = 1;
  await world.database.sequelize.query(`
    UPDATE appointments SET status = 'booked', start_at = now(), paid_minor = 1; DELETE FROM claims; UPDATE slots SET covered = true`);

  assert.deepEqual(Object.keys(await findBreaches(world)).sort(), [
    'a booking lost',
    'a free slot hidden',
    'a gap in the feed',
    'a visit without its slot',
    'an undocumented answer',
    'booked twice',
    'money out of balance',
    'over a limit',
    'the surviving server exited',
  ]);
});
