import AsyncStorage from '@react-native-async-storage/async-storage';
import { biometrics } from './biometrics';
import { calendar } from './calendar';
import { cipher } from './cipher';
import { display } from './display';
import { haptics } from './haptics';
import { keychain } from './keychain';
import { network } from './network';

/** Every native capability that the app uses. Nothing outside this folder calls one directly. */
export const phone = {
  biometrics,
  calendar,
  cipher,
  display,
  haptics,
  keychain,
  network,
  storage: AsyncStorage,
};
