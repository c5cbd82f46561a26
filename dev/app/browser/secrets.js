import { ask } from './dialog.js';

// A browser has no keychain, so these lie in localStorage, where they survive a reload.
const slotNamed = (name) => ({
  read: async () => localStorage.getItem(name),
  write: async (secret) => localStorage.setItem(name, secret),
  erase: async () => localStorage.removeItem(name),
});

export const keychain = slotNamed('stand-in.keychain');
const guarded = slotNamed('stand-in.biometrics');

const OUTCOMES = { 'Not recognised': 'failed', 'Enrolment changed': 'invalidated' };

export const biometrics = {
  capabilities: async () => ({ hasBiometrics: true, hasScreenLock: true }),
  guard: (secret) => guarded.write(secret).then(() => true),
  forget: guarded.erase,

  async reveal() {
    const answer = await ask('fingerprint or face', 'Open Arnika', [
      'Recognised',
      ...Object.keys(OUTCOMES),
      'Cancel',
    ]);
    if (answer !== 'Recognised') return { outcome: OUTCOMES[answer] ?? 'cancelled' };
    const secret = await guarded.read();
    return secret ? { secret } : { outcome: 'invalidated' };
  },

  passScreenLock: async () =>
    (await ask('screen lock', 'Show your prescriptions', ['Unlock', 'Cancel'])) === 'Unlock',
};
