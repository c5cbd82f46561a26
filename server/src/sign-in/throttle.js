import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { spendPoint } from '../http/limits.js';
import { hashOf } from './tokens.js';

const MAX_FAILURES = 10;
const WINDOW_SECONDS = 15 * 60;

// Hashed, since people sometimes type their password as the login.
const keyOf = (login) => hashOf(login.normalize('NFKC').toLowerCase());

/** Counts each attempt before it is made, so that parallel guesses cannot outrun the count. */
export function createSignInThrottle(database) {
  const limiter = new RateLimiterPostgres({
    storeClient: database.sequelize,
    tableName: 'sign_in_attempts',
    tableCreated: true,
    points: MAX_FAILURES,
    duration: WINDOW_SECONDS,
  });

  return {
    count: (login) => spendPoint(limiter, keyOf(login)),
    forgive: (login) => limiter.reward(keyOf(login)),
  };
}
