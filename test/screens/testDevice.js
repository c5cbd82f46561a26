import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';

const resolving = (value) => jest.fn(async () => value);

/** Device adapters that record their calls. The cipher changes nothing: journeys prove encryption. */
export function createTestDevice() {
  const secrets = {};
  const unchanged = async (bytes) => bytes;

  return {
    storage: AsyncStorage,
    cipher: {
      newId: randomUUID,
      newKey: async () => randomUUID(),
      withKey: resolving({ seal: unchanged, open: unchanged }),
    },
    keychain: {
      read: async () => secrets.key,
      write: async (key) => Object.assign(secrets, { key }),
      erase: async () => delete secrets.key,
    },
    biometrics: {
      capabilities: resolving({ hasBiometrics: true, hasScreenLock: true }),
      guard: resolving(true),
      reveal: resolving({ secret: 'guarded' }),
      forget: resolving(),
      passScreenLock: resolving(true),
    },
    network: {
      watch: jest.fn((onChange) => {
        onChange(true);
        return () => {};
      }),
    },
    display: { fontScale: () => 1, hideFromSwitcher: resolving() },
    haptics: { confirm: resolving() },
    calendar: { addEvent: resolving(true) },
  };
}
