import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Problem } from './problem.js';

export function createLimits({ database, settings }) {
  const acrossServers = (keyPrefix, points, minutes) =>
    new RateLimiterPostgres({
      storeClient: database.sequelize,
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix,
      points,
      duration: minutes * 60,
    });

  return {
    requests: new RateLimiterMemory({ points: settings.rateLimitPerMinute, duration: 60 }),
    passwordGuesses: acrossServers('guess', 10, 15),
    // Each one mails an address of the patient's choosing.
    emailChanges: acrossServers('email', 20, 60),
  };
}

/** Takes one point from a rate limiter, or answers 429. */
export async function spendPoint(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (refusal) {
    if (!(refusal instanceof RateLimiterRes)) throw refusal;
    throw new Problem('rate_limited', { retryAfter: Math.ceil(refusal.msBeforeNext / 1000) });
  }
}
