import NetInfo from '@react-native-community/netinfo';

export const network = {
  /** Reports whether there is a network, now and on each change. Returns a function that stops. */
  watch(onChange) {
    // By default the module pings a third party to test the connection.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
  },
};
