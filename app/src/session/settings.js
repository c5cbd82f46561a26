import { createStore } from 'zustand';

const STORAGE_KEY = 'arnika.settings';

// Stored in the clear, so nothing here may name the patient or say anything medical.
const DEFAULTS = {
  patientId: null,
  usesBiometrics: false,
  biometricFailures: 0,
  usesScreenLock: false,
  wasOfferedEnrolment: false,
  wasAskedToNotify: false,
  cityId: null,
  syncedAt: null,
  // The version of each result, by id, that was read while the server could not be told.
  unsentReads: {},
};

export function createSettings(storage) {
  const store = createStore(() => DEFAULTS);

  return {
    store,
    get: store.getState,
    load: async () => store.setState({ ...JSON.parse(await storage.getItem(STORAGE_KEY)) }),
    async set(changes) {
      store.setState(changes);
      // On a phone with no room left the app still works, until it is closed.
      await storage.setItem(STORAGE_KEY, JSON.stringify(store.getState())).catch(() => {});
    },
    erase() {
      store.setState(DEFAULTS);
      return storage.removeItem(STORAGE_KEY);
    },
  };
}
