import { createApiDouble } from '@arnika/test/screens/apiDouble';
import { enterPassword, sees, tap, wait } from '@arnika/test/screens/app';
import { USUAL_ANSWERS } from '@arnika/test/screens/samples';
import { createTestDevice } from '@arnika/test/screens/testDevice';
import NetInfo from '@react-native-community/netinfo';
import { render } from '@testing-library/react-native';
import { phone } from './src/device';
import { client } from './src/services/client';
import Arnika from '.';

test('the production entry signs in and books on its real adapters', async () => {
  client.defaults.adapter = createApiDouble(USUAL_ANSWERS).adapter;
  // jest-expo has no working AES.
  Object.assign(phone.cipher, createTestDevice().cipher);
  render(<Arnika />);
  await wait();

  await enterPassword();
  await tap('Continue', /^Book,/, 'Warszawa', /^Dermatology/, 'Book this', 'Confirm booking');
  sees('Your visit is booked');
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});
