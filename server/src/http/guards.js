import { timingSafeEqual } from 'node:crypto';
import { findAccess } from '../sign-in/sessions.js';
import { hashOf } from '../sign-in/tokens.js';
import { spendPoint } from './limits.js';
import { Problem } from './problem.js';

const KB = 1024;

const bearerOf = (request) => request.get('Authorization')?.match(/^Bearer +(.+)$/i)?.[1] ?? '';

/** What each route's `access` means. `admit` refuses a request, or returns who is calling. */
export function createGuards({ database, clock, limits, settings }) {
  const clinicKeyHash = Buffer.from(hashOf(settings.clinicApiKey));

  async function identify(request) {
    const token = bearerOf(request);
    const access = token && (await findAccess(database, token));
    if (!access) throw new Problem('unauthenticated');
    return access;
  }

  async function admitPatient(request) {
    const { patientId, sessionId, expiresAt } = await identify(request);
    if (expiresAt <= clock.now()) throw new Problem('unauthenticated');
    await spendPoint(limits.requests, patientId);
    return { patientId, sessionId };
  }

  function admitClinic(request) {
    if (!timingSafeEqual(Buffer.from(hashOf(bearerOf(request))), clinicKeyHash)) {
      throw new Problem('unauthenticated');
    }
  }

  return {
    anyone: { admit() {}, bodyLimit: 16 * KB },
    // An expired token may still sign its session out.
    tokenHolder: { admit: identify },
    patient: { admit: admitPatient, bodyLimit: 16 * KB },
    clinic: { admit: admitClinic, bodyLimit: 32 * 1024 * KB },
  };
}
