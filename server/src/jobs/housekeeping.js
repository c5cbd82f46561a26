import { after, DAY, HOUR } from '@arnika/rules/time';
import { statement } from '../database/statement.js';

const BATCH_SIZE = 5000;

const clearing = (table, isDead) =>
  statement(`
    DELETE FROM ${table} WHERE ctid = ANY (ARRAY(
      SELECT ctid FROM ${table} WHERE ${isDead} LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED))
    RETURNING true`);

const CLEARINGS = [
  clearing('sessions', 'expires_at <= $now'),
  clearing('access_tokens', 'expires_at < $yesterday'),
  clearing('watches', 'ends_at <= $now'),
  // A past visit has its own copy of its slot, so neither the slot nor its claim is needed.
  clearing('claims', 'held_until <= $now OR upper(during) < $yesterday'),
  clearing('slots', 'end_at < $yesterday AND NOT EXISTS (SELECT FROM claims WHERE slot_id = id)'),
];

/** Its one row comes from a migration, and is due again after each run. */
export const housekeepingJob = {
  kind: 'housekeeping',
  async run(payload, { database, clock }) {
    const now = clock.now();
    for (const each of CLEARINGS) {
      const cleared = await database.run(each, { now, yesterday: after(now, -DAY) });
      if (cleared.length === BATCH_SIZE) return now;
    }
    return after(now, HOUR);
  },
};
