import App from '@arnika/app/App';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createApiDouble } from './apiDouble.js';
import { USUAL_ANSWERS } from './samples.js';
import { createTestDevice } from './testDevice.js';

export { screen };

/** Lets time pass, and with it whatever the app was waiting for. */
export async function wait(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  for (let redraw = 0; redraw < 3; redraw++) await act(() => jest.advanceTimersByTimeAsync(10));
}

export async function tap(...names) {
  for (const name of names) {
    await wait(500);
    fireEvent.press(screen.getByRole(/button|tab|radio/, { name }));
    await wait();
  }
}

export const fill = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export function sees(...texts) {
  for (const words of texts)
    expect(screen.getAllByText(words, { exact: false })[0]).toBeOnTheScreen();
}

export const lacks = (words) =>
  expect(screen.queryByText(words, { exact: false })).not.toBeOnTheScreen();

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export async function setAppState(state) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await wait();
}

/** Opens the whole app, newly installed, on the API double. `relaunch` closes and opens it again. */
export async function openApp(answers, adapters) {
  const api = createApiDouble({ ...USUAL_ANSWERS, ...answers });
  const device = { ...createTestDevice(), ...adapters };
  AppState.currentState = 'active';
  await device.storage.clear();

  function launch() {
    render(<App device={device} server={{ adapter: api.adapter }} />);
    return wait();
  }
  function relaunch() {
    screen.unmount();
    return launch();
  }

  await launch();
  return { api, device, relaunch };
}

export async function enterPassword() {
  fill('Login', 'anybody');
  fill('Password', 'anything');
  await tap('Sign in');
}

export async function openSignedIn(answers, adapters) {
  const app = await openApp(answers, adapters);
  await enterPassword();
  await tap('Enable biometrics');
  return app;
}
