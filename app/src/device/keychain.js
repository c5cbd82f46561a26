import * as SecureStore from 'expo-secure-store';

const NAME = 'arnika.cache-key';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** Keeps the cache's key. It never prompts, and no backup carries it to another phone. */
export const keychain = {
  read: () => SecureStore.getItemAsync(NAME, OPTIONS),
  write: (secret) => SecureStore.setItemAsync(NAME, secret, OPTIONS),
  erase: () => SecureStore.deleteItemAsync(NAME, OPTIONS),
};
