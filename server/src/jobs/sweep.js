import { setTimeout as pause } from 'node:timers/promises';
import { after, HOUR, SECOND } from '@arnika/rules/time';
import { statement } from '../database/statement.js';

const IDLE_PAUSE = SECOND;
// A job whose server died comes due again when its lease ends.
const LEASE = 45 * SECOND;

const retryDelay = (failures) => Math.min(2 ** failures * 2 * SECOND, HOUR);

const TAKE_DUE_JOBS = statement(`
  WITH due AS MATERIALIZED (
    SELECT kind, key FROM jobs WHERE kind = $kind AND due_at <= $now
    ORDER BY due_at LIMIT $batchSize FOR UPDATE SKIP LOCKED
  )
  UPDATE jobs SET due_at = $leaseEnd, lease = gen_random_uuid()
  FROM due WHERE (jobs.kind, jobs.key) = (due.kind, due.key)
  RETURNING jobs.key, payload, lease, failures`);

/**
 * Does the background work. A worker is `{kind, run(payload, context), batchSize?, maxFailures?}`,
 * and `run` may return the time at which its job is due again. Each kind has its own loop, so that
 * one which hangs delays no other.
 */
export function createSweep(workers, context) {
  const { database, clock, logger } = context;
  const stopping = new AbortController();
  let loops = [];

  async function attempt({ kind, run, maxFailures = Infinity }, job) {
    try {
      return { dueAt: await run(job.payload, context), failures: 0 };
    } catch (error) {
      const failures = job.failures + 1;
      const isGivenUp = failures >= maxFailures;
      logger.error({ error, kind, failures, isGivenUp }, 'Background job failed');
      return { dueAt: isGivenUp ? null : after(clock.now(), retryDelay(failures)), failures };
    }
  }

  async function runBatch(worker) {
    const { kind, batchSize = 5 } = worker;
    const now = clock.now();
    const jobs = await database.run(TAKE_DUE_JOBS, {
      kind,
      batchSize,
      now,
      leaseEnd: after(now, LEASE),
    });
    await Promise.all(
      jobs.map(async (job) => {
        const outcome = await attempt(worker, job);
        // A job that was scheduled anew meanwhile has lost this lease, and stays.
        const where = { kind, key: job.key, lease: job.lease };
        if (outcome.dueAt) await database.Job.update({ ...outcome, lease: null }, { where });
        else await database.Job.destroy({ where });
      }),
    );
    return jobs.length > 0;
  }

  async function drain(worker) {
    let hadWork = true;
    while (hadWork && !stopping.signal.aborted) hadWork = await runBatch(worker);
  }

  async function loop(worker) {
    const { signal } = stopping;
    while (!signal.aborted) {
      await drain(worker).catch((error) => logger.error({ error }, 'Background sweep failed'));
      // Stopping ends the pause by rejecting it.
      await pause(IDLE_PAUSE, null, { signal }).catch(() => {});
    }
  }

  return {
    runDue: () => Promise.all(workers.map(drain)),
    start() {
      loops = workers.map(loop);
    },
    async stop() {
      stopping.abort();
      await Promise.all(loops);
    },
  };
}
