import { HOUR } from '@arnika/rules/time';
import pLimit from 'p-limit';
import { spendPoint } from '../http/limits.js';
import { Problem } from '../http/problem.js';
import { presentPatient } from '../profile/shapes.js';
import { endSessions, findSession, openSession, rotateSession } from './sessions.js';
import { hashOf } from './tokens.js';

const PORTAL_ANSWER_STANDS = HOUR;

/** An attempt is counted before it is made, so that parallel guesses cannot outrun the count. */
async function verifyWithPortal({ portal, limits: { passwordGuesses } }, credentials, key) {
  let verdict;
  try {
    await spendPoint(passwordGuesses, key);
    verdict = await portal.verify(credentials).catch((cause) => {
      throw new Problem('unavailable', { cause });
    });
  } finally {
    if (verdict?.refusal !== 'bad_credentials') await passwordGuesses.reward(key);
  }
  if (verdict.refusal) throw new Problem(verdict.refusal);
  return verdict.identityId;
}

const queues = new Map();

// A burst of good sign-ins would pass for guesses while they are all counted, so they take turns.
function verifyInTurn(context, credentials) {
  // Hashed, since people sometimes type their password as the login.
  const key = hashOf(credentials.login.normalize('NFKC').toLowerCase());
  const queue = queues.get(key) ?? pLimit(4);
  queues.set(key, queue);
  return queue(verifyWithPortal, context, credentials, key).finally(() => {
    if (queue.pendingCount === 0) queues.delete(key);
  });
}

export async function signIn(context, credentials) {
  const { database, clock } = context;
  // Read first: a password changed while the portal answers must count as changed since sign-in.
  const now = clock.now();
  const identityId = await verifyInTurn(context, credentials);

  const patient = await database.Patient.findOne({ where: { identityId } });
  if (!patient) throw new Problem('no_patient');
  if (patient.closedAt) throw new Problem('locked');
  return { ...(await openSession(context, patient.id, now)), patient: presentPatient(patient) };
}

/** Returns when the portal last vouched for the session, or null if it no longer does. */
async function recheckAccount(portal, session, now) {
  try {
    const account = await portal.findAccount(session.patient.identityId);
    const isRevoked = !account || account.locked || account.passwordChangedAt > session.signedInAt;
    return isRevoked ? null : now;
  } catch (cause) {
    if (now - session.portalCheckedAt <= PORTAL_ANSWER_STANDS) return session.portalCheckedAt;
    throw new Problem('unavailable', { cause });
  }
}

export async function renew({ database, portal, clock }, usedToken) {
  const now = clock.now();
  const session = await findSession(database, usedToken, now);
  if (!session || session.patient.closedAt) throw new Problem('unauthenticated');

  const portalCheckedAt = await recheckAccount(portal, session, now);
  if (!portalCheckedAt) {
    await endSessions(database, { id: session.id });
    throw new Problem('unauthenticated');
  }

  const sessionId = session.id;
  const tokens = await rotateSession(database, { sessionId, usedToken, portalCheckedAt, now });
  if (!tokens) throw new Problem('unauthenticated');
  return { ...tokens, patient: presentPatient(session.patient) };
}
