import { RateLimiterRes } from 'rate-limiter-flexible';
import { Problem } from './problem.js';

/** Takes one point from a rate limiter, or answers 429. */
export async function spendPoint(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (refusal) {
    if (!(refusal instanceof RateLimiterRes)) throw refusal;
    throw new Problem('rate_limited', { retryAfter: Math.ceil(refusal.msBeforeNext / 1000) });
  }
}
