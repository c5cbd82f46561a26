import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export const network = {
  /** Reports whether there is a network, now and on each change. Returns a function that stops. */
  watch(onChange) {
    // By default the module pings a third party to test the connection.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const stopListening = NetInfo.addEventListener(({ isConnected }) =>
      onChange(isConnected !== false),
    );
    // iOS reports no change that happens while the app is away.
    const returning = AppState.addEventListener(
      'change',
      (state) => state === 'active' && NetInfo.refresh(),
    );
    return function stop() {
      stopListening();
      returning.remove();
    };
  },
};
