import { openText, sealText } from './sealedText';

const STORAGE_KEY = 'arnika.credential.1';
const MAX_FAILURES = 3;

/**
 * Sign-in by fingerprint or face. Biometrics guard a key that is written once. The refresh token,
 * which changes at each renewal, is stored encrypted under that key, so renewing never prompts.
 */
export function createEnrolment({ biometrics, cipher, storage }, settings) {
  let box = null;

  async function keep(refreshToken) {
    if (box) await storage.setItem(STORAGE_KEY, await sealText(box, refreshToken, STORAGE_KEY));
  }

  function withdraw() {
    box = null;
    return Promise.all([
      settings.set({ usesBiometrics: false, biometricFailures: 0 }),
      storage.removeItem(STORAGE_KEY),
      biometrics.forget(),
    ]);
  }

  async function fallBackToPassword(outcome) {
    await Promise.all([withdraw(), settings.set({ wasOfferedEnrolment: false })]);
    return { outcome };
  }

  async function countFailure() {
    const biometricFailures = settings.get().biometricFailures + 1;
    if (biometricFailures >= MAX_FAILURES) return fallBackToPassword('lockedOut');
    await settings.set({ biometricFailures });
    return { outcome: 'failed' };
  }

  async function enrol(currentRefreshToken) {
    const key = await cipher.newKey();
    if (!(await biometrics.guard(key))) return false;
    box = await cipher.withKey(key);
    await keep(currentRefreshToken());
    await settings.set({ usesBiometrics: true });
    return true;
  }

  return {
    keep,
    withdraw,
    enrol,

    /** After a password sign-in. With the guarded key unread, only a new key can store the new token. */
    async replace(refreshToken) {
      if (box || !settings.get().usesBiometrics) return keep(refreshToken);
      const isEnrolled = await enrol(() => refreshToken).catch(() => false);
      return isEnrolled || fallBackToPassword();
    },

    /** Prompts. Returns `{refreshToken}`, or the `{outcome}` of `device.biometrics.reveal`. */
    async unlock() {
      const { secret, outcome } = await biometrics.reveal();
      if (outcome === 'cancelled') return { outcome };
      if (outcome === 'failed') return countFailure();
      if (outcome) return fallBackToPassword(outcome);

      try {
        box = await cipher.withKey(secret);
        const refreshToken = await openText(box, await storage.getItem(STORAGE_KEY), STORAGE_KEY);
        await settings.set({ biometricFailures: 0 });
        return { refreshToken };
      } catch {
        return fallBackToPassword('invalidated');
      }
    },
  };
}
