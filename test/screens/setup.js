import { NOW } from '../support/dates.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// jest-expo mocks the native modules of iOS. These exist on Android alone.
Object.assign(globalThis.expo.modules, {
  ExpoIntentLauncher: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
  ExpoNotificationChannelGroupManager: {},
});

// Its mock of this function is asynchronous, which the real one is not.
globalThis.expo.modules.ExpoNotificationsEmitter = Object.assign(
  new globalThis.expo.EventEmitter(),
  { getLastNotificationResponse: () => null },
);

let complaints;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  complaints = [];
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
});

afterEach(() => {
  expect(complaints).toEqual([]);
});
