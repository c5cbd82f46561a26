import * as Calendar from 'expo-calendar/legacy';
import { startActivityAsync } from 'expo-intent-launcher';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { biometrics } from './biometrics';
import { calendar } from './calendar';
import { files } from './files';
import { viewer } from './viewer';

jest.mock('expo-secure-store');
jest.mock('expo-sharing');
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-calendar/legacy', () => ({
  requestCalendarPermissionsAsync: jest.fn(),
  createEventInCalendarAsync: jest.fn(),
}));

// The messages are those in expo-secure-store's Kotlin and Swift.
test.each([
  ['Could not Authenticate the user: User canceled the authentication. Anuluj', 'cancelled'],
  ['Could not Authenticate the user: Unknown error (code: 5). Przerwano', 'cancelled'],
  ['User canceled the operation.', 'cancelled'],
  ['Could not Authenticate the user: Lockout. Zbyt wiele prób', 'lockedOut'],
  ['Authentication failed. Provided passphrase/PIN is incorrect', 'failed'],
  [
    "Could not decrypt the value for key 'k' under keychain 's'. Key permanently invalidated",
    'invalidated',
  ],
])('a guarded read that throws "%s" is %s', async (message, outcome) => {
  SecureStore.getItemAsync.mockRejectedValue(new Error(message));
  expect(await biometrics.reveal()).toEqual({ outcome });
});

test('a guarded read that returns null means that the enrolment changed', async () => {
  SecureStore.getItemAsync.mockResolvedValue(null);
  expect(await biometrics.reveal()).toEqual({ outcome: 'invalidated' });
  expect(SecureStore.getItemAsync.mock.lastCall[1]).toMatchObject({
    requireAuthentication: true,
    keychainService: 'arnika.biometrics',
  });
});

test('only an iPhone before iOS 17 is asked for calendar access', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('16.4');
  Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await calendar.addEvent({})).toBe(Platform.OS === 'android');
});

test('files are written, listed, read and removed', async () => {
  expect(await files.list()).toEqual([]);
  await files.write('one', Uint8Array.of(1, 2, 3));
  expect(await files.list()).toMatchObject([{ name: 'one', size: 3 }]);
  expect([...(await files.read('one'))]).toEqual([1, 2, 3]);
  await files.remove('one');
  expect(await files.list()).toEqual([]);
});

test('a PDF goes to a viewer on Android, or to the share sheet where there is none', async () => {
  startActivityAsync.mockRejectedValue(new Error('No Activity found'));
  await viewer.open({ name: 'Report.pdf', bytes: Uint8Array.of(1) });
  expect(startActivityAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(shareAsync.mock.lastCall[0]).toMatch(/^file:.*viewing\/Report\.pdf$/);
});
