import { MINUTE } from '@arnika/rules/time';
import {
  enterPassword,
  lacks,
  openApp,
  openSignedIn,
  screen,
  sees,
  setAppState,
  tap,
} from '@arnika/test/screens/app';

import { USUAL_ANSWERS } from '@arnika/test/screens/samples';

test('an empty form says what is missing, and asks the server nothing', async () => {
  const { api } = await openApp();
  await tap('Sign in');
  sees('Enter your login', 'Enter your password', 'No account? Ask at any reception desk.');
  expect(api.received('POST /auth/login')).toEqual([]);
});

test.each([
  ['bad_credentials', 'Login or password incorrect'],
  ['locked', 'Account locked – contact reception'],
  ['rate_limited', 'Too many attempts'],
  ['unavailable', 'Something went wrong – try again'],
])('%s reads "%s"', async (code, message) => {
  const { api } = await openApp();
  api.fail('POST /auth/login', code);
  await enterPassword();
  sees(message);
});

test('a 401 returns to Sign-in, and a mistyped password wipes nothing', async () => {
  const { api, device, relaunch } = await openSignedIn();
  device.biometrics.reveal.mockResolvedValueOnce({ outcome: 'cancelled' });
  await relaunch();
  api.fail('POST /auth/login', 'bad_credentials');
  await enterPassword();
  await tap('Use biometrics');

  api.fail('GET /cities', 'unauthenticated');
  await tap('Book a visit');
  sees('Your session has ended');
  expect(await device.storage.getAllKeys()).toEqual([]);
});

test('many calls at once, with the token due, renew it once', async () => {
  const { api } = await openSignedIn();
  await setAppState('background');
  jest.setSystemTime(Date.now() + 14.5 * MINUTE);
  await setAppState('active');

  expect(api.received('POST /auth/refresh')).toHaveLength(1);
  for (const path of ['home', 'profile', 'appointments', 'slot-watches', 'notifications']) {
    expect(api.received(`GET /${path}`).at(-1).headers.Authorization).toBe('Bearer renewed');
  }
});

test('the biometric sheet makes the app inactive and active again, and is not shown twice', async () => {
  const { device, relaunch } = await openSignedIn();
  let dismiss;
  device.biometrics.reveal.mockReturnValue(new Promise((resolve) => (dismiss = resolve)));
  await relaunch();

  await setAppState('inactive');
  expect(screen.getByTestId('cover')).toBeOnTheScreen();
  dismiss({ outcome: 'cancelled' });
  await setAppState('active');

  expect(device.biometrics.reveal).toHaveBeenCalledTimes(1);
  sees('Use biometrics');
  lacks('Not recognised');
});

test('a keychain that is locked at launch wipes nothing', async () => {
  const { api, device, relaunch } = await openSignedIn();
  jest
    .spyOn(device.keychain, 'read')
    .mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  api.fail('GET /profile', 'internal');
  await relaunch();
  sees('Anna');
});

test('after a password sign-in, biometrics open that session and not an older one', async () => {
  const { api, device, relaunch } = await openSignedIn();
  device.biometrics.reveal.mockResolvedValueOnce({ outcome: 'cancelled' });
  await relaunch();
  api.answer('POST /auth/login', { ...USUAL_ANSWERS['POST /auth/login'], refreshToken: 'newer' });
  await enterPassword();
  await relaunch();
  expect(api.received('POST /auth/refresh').map(({ body }) => body.refreshToken)).toEqual([
    'newer',
  ]);
});
