import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

const { getEnrolledLevelAsync, SecurityLevel } = LocalAuthentication;

const NAME = 'arnika.credential-key';
const GUARDED = {
  requireAuthentication: true,
  authenticationPrompt: 'Open Arnika',
  // On Android a guarded entry cannot share its service with unguarded ones.
  keychainService: 'arnika.biometrics',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
};

// expo-secure-store tells these apart only by its own English messages.
function outcomeOf({ message }) {
  if (/lockout/i.test(message)) return 'lockedOut';
  if (/invalidated|could not decrypt|no biometrics/i.test(message)) return 'invalidated';
  // Android's code 5 is a prompt that the system dismissed.
  if (/cancel|timeout|code: 5\b|foreground|in progress|not allowed/i.test(message))
    return 'cancelled';
  return 'failed';
}

const forget = () => SecureStore.deleteItemAsync(NAME, GUARDED);

/** One secret behind fingerprint or face, and the phone's own screen lock. */
export const biometrics = {
  async capabilities() {
    const level = await getEnrolledLevelAsync();
    return {
      hasBiometrics: level === SecurityLevel.BIOMETRIC_STRONG,
      hasScreenLock: level !== SecurityLevel.NONE,
    };
  },

  /** Returns false if the patient cancels, as they can on Android, which prompts for a write too. */
  async guard(secret) {
    try {
      await forget();
      await SecureStore.setItemAsync(NAME, secret, GUARDED);
      return true;
    } catch (error) {
      if (outcomeOf(error) === 'cancelled') return false;
      throw error;
    }
  },

  /** Prompts. Returns `{secret}`, or `{outcome}`: cancelled, failed, lockedOut or invalidated. */
  reveal: () =>
    SecureStore.getItemAsync(NAME, GUARDED).then(
      (secret) => (secret ? { secret } : { outcome: 'invalidated' }),
      (error) => ({ outcome: outcomeOf(error) }),
    ),

  forget,

  /** Passes with whatever unlocks the phone, its passcode included. */
  async passScreenLock() {
    const { success } = await LocalAuthentication.authenticateAsync({
      promptMessage: 'Show your prescriptions',
    });
    return success;
  },
};
