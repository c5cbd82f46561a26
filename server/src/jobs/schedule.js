import { randomUUID } from 'node:crypto';

/**
 * Writes background work in the transaction that causes it. A job is `{payload, key?, dueAt?}`.
 * One with the key of a waiting job replaces it; if that job is running, it runs once more.
 */
export const schedule = ({ database, transaction, now }, kind, jobs) =>
  database.Job.bulkCreate(
    jobs.map((job) => ({ kind, key: randomUUID(), dueAt: now, lease: null, failures: 0, ...job })),
    { updateOnDuplicate: ['payload', 'dueAt', 'lease', 'failures'], returning: false, transaction },
  );
