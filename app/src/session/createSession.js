import { createStore } from 'zustand';
import { connectClient } from '../services/client';
import { profileQuery } from '../services/profile';
import { endSession, requestSession } from '../services/signIn';
import { createConnection } from './connection';
import { createCredential } from './credential';
import { createEnrolment } from './enrolment';
import { createIdleClock } from './idleClock';
import { createQueryClient } from './keptQueries';
import { createReminders } from './reminders';
import { createSavedFiles } from './savedFiles';
import { createSettings } from './settings';
import { createVault } from './vault';

/**
 * Who may see what on this phone. `status` is starting, signedOut, locked, open, or pharmacy, which
 * shows the prescriptions to collect and nothing else. `reason` says how it came to be.
 */
export function createSession(device) {
  const store = createStore(() => ({ status: 'starting', reason: null }));
  const settings = createSettings(device.storage);
  const vault = createVault(device);
  const savedFiles = createSavedFiles(device.files, vault);
  const queryClient = createQueryClient(vault);
  const connection = createConnection(device.network);
  const enrolment = createEnrolment(device, settings);
  const reminders = createReminders(device.notifier, settings);
  const idleClock = createIdleClock();
  const drafts = new Map();
  const expire = () => forgetPatient('expired');
  const credential = createCredential({ onRotated: enrolment.keep, onRefused: expire });

  function enter(status) {
    idleClock.restart();
    store.setState({ status, reason: null });
  }

  function leave(status, reason = null) {
    store.setState({ status, reason });
    credential.drop();
    queryClient.clear();
    // A copy that cannot be deleted now goes at the next lock or launch.
    device.viewer.clear().catch(() => {});
  }

  function forgetPatient(reason) {
    leave('signedOut', reason);
    drafts.clear();
    // Each goes ahead even if another fails. Whatever is left, the next launch clears.
    return Promise.allSettled([
      vault.erase().finally(() => savedFiles.removeWhere(() => true)),
      enrolment.withdraw(),
      reminders.erase(),
      settings.erase(),
    ]);
  }

  // A reinstall leaves secrets with no settings, and a restore a cache with no key.
  async function resume() {
    // A keychain that throws may only be locked just now. It is asked again at unlocking.
    const [hasKey] = await Promise.all([
      vault.open().catch(() => true),
      settings.load().catch(() => {}),
    ]);
    if (hasKey && settings.get().patientId) leave('locked', 'returned');
    else await forgetPatient();
  }

  return {
    device,
    store,
    settings,
    vault,
    savedFiles,
    queryClient,
    connection,
    idleClock,
    reminders,
    drafts,

    start(server) {
      connectClient(server, { credential, onSilence: connection.probe, onUnauthenticated: expire });
      device.display.hideFromSwitcher();
      resume();
      return connection.start();
    },

    async signIn(credentials) {
      store.setState({ reason: null });
      const askedAt = Date.now();
      const { patient, ...tokens } = await requestSession(credentials);
      const isReturning =
        patient.id === settings.get().patientId && (await vault.open().catch(() => false));
      if (!isReturning) {
        await forgetPatient();
        await vault.create();
        await settings.set({ patientId: patient.id });
      }
      credential.adopt(tokens, askedAt);
      await enrolment.replace(tokens.refreshToken);
      queryClient.setQueryData(profileQuery.queryKey, patient);
      enter('open');
    },

    async unlockWithBiometrics() {
      const { refreshToken, outcome } = await enrolment.unlock();
      if (outcome) return store.setState({ reason: outcome });
      await vault.open();
      credential.adopt({ refreshToken });
      return enter('open');
    },

    async openPharmacy() {
      if ((await device.biometrics.passScreenLock()) && (await vault.open())) enter('pharmacy');
    },

    lock: (reason) => leave('locked', reason),

    signOut() {
      // With no signal the server cannot be told, but the phone forgets the only copy of the tokens.
      endSession(credential.current()).catch(() => {});
      return forgetPatient();
    },

    enrolBiometrics: () => enrolment.enrol(() => credential.current().refreshToken),
    withdrawBiometrics: enrolment.withdraw,
  };
}
