import { z } from 'zod';
import { instant, optional, text } from '../http/fields.js';

// Well inside the app's own 15 seconds, so that the patient gets our answer.
const TIMEOUT = 8000;

const verified = z.object({ identityId: text() });
const account = z.object({ locked: z.boolean(), passwordChangedAt: optional(instant) });

/** The clinic's web portal, which owns the logins. Any answer outside its contract throws. */
export function createPortal({ url, key }) {
  async function ask(path, request, meanings) {
    const response = await fetch(url + path, {
      ...request,
      headers: { Authorization: `Bearer ${key}`, 'Content-Type': 'application/json' },
      // A redirect would carry the password to another address.
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT),
    });
    const body = await response.text();
    const meaning = meanings[response.status];
    if (!meaning) {
      throw Object.assign(new Error('Unexpected answer'), { code: `PORTAL_${response.status}` });
    }
    return meaning(body);
  }

  return {
    /** Returns `{identityId}` or `{refusal}`. */
    verify: (credentials) =>
      ask(
        '/verify',
        { method: 'POST', body: JSON.stringify(credentials) },
        {
          200: (body) => verified.parse(JSON.parse(body)),
          401: () => ({ refusal: 'bad_credentials' }),
          423: () => ({ refusal: 'locked' }),
        },
      ),

    /** Returns `{locked, passwordChangedAt}`, or null for an account that is gone. */
    findAccount: (identityId) =>
      ask(
        `/accounts/${encodeURIComponent(identityId)}`,
        { method: 'GET' },
        { 200: (body) => account.parse(JSON.parse(body)), 404: () => null },
      ),
  };
}
