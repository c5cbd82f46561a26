import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';

/** The server's payment page, in the system's browser, where the app cannot see what is typed. */
export const paymentSheet = {
  open: (url) => WebBrowser.openBrowserAsync(url),

  async close() {
    // Android cannot close it, and iOS refuses if the patient already has.
    if (Platform.OS === 'ios') await WebBrowser.dismissBrowser().catch(() => {});
  },
};
