import { MINUTE, SECOND } from '@arnika/rules/time';
import { PRESCRIPTION } from '@arnika/test/sampleRecords';
import { openSignedIn, screen, sees, setAppState, tap, wait } from '@arnika/test/screens/app';
import { listOf, slot } from '@arnika/test/screens/samples';
import { act, fireEvent } from '@testing-library/react-native';
import { display } from '../../device/display';

const mockScreen = { brightness: 0.3, isAwake: false };
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.brightness,
  setBrightnessAsync: async (brightness) => Object.assign(mockScreen, { brightness }),
  restoreSystemBrightnessAsync: async () => Object.assign(mockScreen, { brightness: 0.3 }),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => Object.assign(mockScreen, { isAwake: true }),
  deactivateKeepAwake: async () => Object.assign(mockScreen, { isAwake: false }),
}));

async function openPrescription(fields) {
  const prescription = {
    ...PRESCRIPTION,
    id: 'one',
    timezone: 'Europe/Warsaw',
    doctor: slot.doctor,
    items: [{ ...PRESCRIPTION.items[0], id: 'item', status: 'to_collect' }],
    ...fields,
  };
  const scope = prescription.status === 'active' ? 'to_collect' : 'past';
  const answers = {
    'GET /prescriptions': ({ params }) =>
      params.scope === scope ? listOf(prescription) : listOf(),
  };
  const app = await openSignedIn(answers, { display });
  await tap(/^Prescriptions,/, /^Amoxicillin/);
  return app;
}

const brighten = (isOn) => fireEvent(screen.getByLabelText('Brighten screen'), 'valueChange', isOn);

test.each([
  ['the background', () => setAppState('background')],
  ['the lock', () => (jest.setSystemTime(Date.now() + 15 * MINUTE), wait(5 * SECOND))],
  ['another screen', ({ device }) => act(async () => device.notifier.onOpen.mock.lastCall[0]({}))],
  ['Back', () => tap('Back')],
  ['quick toggling', async () => [false, true, false].forEach(brighten)],
])('the brightness is back at 0.3 after %s', async (_, leave) => {
  const app = await openPrescription();
  brighten(true);
  await wait();
  expect(mockScreen).toEqual({ brightness: 1, isAwake: true });

  await leave(app);
  await wait();
  expect(mockScreen).toEqual({ brightness: 0.3, isAwake: false });
});

test.each([
  [{ status: 'dispensed' }, 'This prescription has already been dispensed'],
  [{ validFrom: '2027-02-05' }, 'It cannot be collected before 5 February 2027'],
])('%j keeps its QR under a notice', async (fields, notice) => {
  await openPrescription(fields);
  sees(notice, '0042', '1 capsule every 8 hours for 7 days');
  expect(screen.getByLabelText('Prescription QR code')).toBeOnTheScreen();
});
