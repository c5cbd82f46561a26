import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { PixelRatio, Platform } from 'react-native';

const AWAKE_TAG = 'prescription';

export const display = {
  fontScale: () => PixelRatio.getFontScale(),

  /** Full brightness, and no sleep. Returns a function that puts both back. */
  async brighten() {
    const before = await Brightness.getBrightnessAsync();
    await activateKeepAwakeAsync(AWAKE_TAG);
    await Brightness.setBrightnessAsync(1);

    return async function restore() {
      // Setting a value on Android would keep overriding automatic brightness.
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      else await Brightness.setBrightnessAsync(before);
      await deactivateKeepAwake(AWAKE_TAG);
    };
  },

  /** Android takes its picture for the app switcher before a cover could be drawn. */
  async hideFromSwitcher() {
    // A change of text size makes a new window, and the module ignores a key that it has seen.
    if (Platform.OS === 'android') await preventScreenCaptureAsync(String(Date.now()));
  },
};
