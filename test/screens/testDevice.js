import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';

const resolving = (value) => jest.fn(async () => value);

/** Device adapters that record their calls. The cipher changes nothing: journeys prove encryption. */
export function createTestDevice() {
  const secrets = {};
  const files = new Map();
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
    clipboard: { copy: resolving() },
    files: {
      write: async (name, bytes) =>
        files.set(name, { name, bytes, size: bytes.length, lastModified: Date.now() }),
      read: async (name) => files.get(name).bytes,
      remove: async (name) => files.delete(name),
      list: async () => [...files.values()],
    },
    viewer: { open: resolving(), share: resolving(), clear: resolving() },
    paymentSheet: { open: resolving(), close: resolving() },
    push: {
      register: resolving(null),
      permission: resolving('granted'),
      onMessage: () => () => {},
    },
    notifier: {
      permission: resolving('granted'),
      askPermission: resolving('granted'),
      show: resolving(),
      cancelScheduled: resolving(),
      dismissShown: resolving(),
      onOpen: jest.fn(() => () => {}),
    },
    haptics: { confirm: resolving() },
    calendar: { addEvent: resolving(true) },
  };
}
