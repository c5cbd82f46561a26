// npm run stress -- [--seed WORD] [--seconds N]
import { parseArgs } from 'node:util';
import { findBreaches } from './checks.js';
import { runStorm } from './storm.js';
import { createWorld } from './world.js';

// Within the life of the patients' access tokens.
const MAX_SECONDS = 600;

const { seed, seconds } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, seconds: { type: 'string', default: '60' } },
}).values;

const world = await createWorld();
try {
  await runStorm(world, { seed, seconds: Math.min(seconds, MAX_SECONDS) });
  const { acknowledged, processor, feed, statuses } = world;
  const breaches = await findBreaches(world);
  console.log({
    seed,
    statuses,
    bookings: acknowledged.size,
    refunds: processor.refunds.size,
    changes: feed.length,
    breaches,
  });
  process.exitCode = Object.keys(breaches).length > 0 ? 1 : 0;
} finally {
  await world.stop();
}
