import { cipher } from '@arnika/app/device/cipher';
import { clipboard } from '@arnika/app/device/clipboard';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPushStandIn } from '../pushStandIn.js';
import { ask } from './dialog.js';
import { display } from './display.js';
import { files, viewer } from './files.js';
import { notifier } from './notifier.js';
import { biometrics, keychain } from './secrets.js';

const network = {
  watch(onChange) {
    const stopping = new AbortController();
    const report = () => onChange(navigator.onLine);
    for (const event of ['online', 'offline'])
      window.addEventListener(event, report, { signal: stopping.signal });
    report();
    return () => stopping.abort();
  },
};

const calendar = {
  async addEvent({ title, startDate, endDate, location }) {
    await ask(
      'calendar',
      `${title}, ${startDate.toISOString()} to ${endDate.toISOString()}. ${location}`,
      ['Close'],
    );
    return true;
  },
};

let sheet = null;
const paymentSheet = {
  async open(url) {
    sheet = window.open(url, '_blank', 'width=430,height=700');
  },
  close: async () => sheet?.close(),
};

const haptics = { confirm: async () => navigator.vibrate?.(30) };

/** The phone's capabilities, as far as a browser can play them. Encryption and storage are real. */
export const device = {
  biometrics,
  calendar,
  cipher,
  clipboard,
  display,
  files,
  viewer,
  haptics,
  keychain,
  network,
  notifier,
  paymentSheet,
  push: createPushStandIn(notifier),
  storage: AsyncStorage,
};
