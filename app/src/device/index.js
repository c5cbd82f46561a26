import AsyncStorage from '@react-native-async-storage/async-storage';
import { biometrics } from './biometrics';
import { calendar } from './calendar';
import { cipher } from './cipher';
import { clipboard } from './clipboard';
import { display } from './display';
import { files } from './files';
import { haptics } from './haptics';
import { keychain } from './keychain';
import { network } from './network';
import { notifier } from './notifier';
import { paymentSheet } from './paymentSheet';
import { pushChannel } from './pushChannel';
import { viewer } from './viewer';

/** Every native capability that the app uses. Nothing outside this folder calls one directly. */
export const phone = {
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
  push: pushChannel,
  storage: AsyncStorage,
};
