import { MINUTE, SECOND } from '@arnika/rules/time';
import { RequestError } from '../services/client';
import { renewSession } from '../services/signIn';

const RENEW_EARLY = MINUTE;

/** The session's tokens, in memory. It renews them when they are due, one renewal at a time. */
export function createCredential({ onRotated, onRefused }) {
  let tokens = null;
  let renewal = null;
  let lifetime = new AbortController();

  function adopt({ accessToken, refreshToken, expiresIn = 0 }, issuedAt = Date.now()) {
    tokens = {
      accessToken,
      refreshToken,
      issuedAt,
      renewAt: issuedAt + expiresIn * SECOND - RENEW_EARLY,
    };
  }

  async function renew() {
    // Timed from the request: the app may be suspended while the answer waits.
    const askedAt = Date.now();
    try {
      adopt(await renewSession(tokens.refreshToken, lifetime.signal), askedAt);
      const { accessToken, refreshToken } = tokens;
      await onRotated(refreshToken);
      return accessToken;
    } catch (error) {
      if (error.status === 401) onRefused();
      throw error;
    } finally {
      renewal = null;
    }
  }

  return {
    adopt,
    current: () => tokens,
    /** A signal that aborts when the tokens are dropped. */
    ending: () => lifetime.signal,

    async accessToken() {
      if (!tokens) throw new RequestError({ code: 'abandoned' });
      const isFresh = Date.now() >= tokens.issuedAt && Date.now() < tokens.renewAt;
      if (isFresh) return tokens.accessToken;
      renewal ??= renew();
      return renewal;
    },

    drop() {
      tokens = null;
      lifetime.abort();
      lifetime = new AbortController();
    },
  };
}
