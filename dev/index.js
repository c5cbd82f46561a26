import App from '@arnika/app/App';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Required, not imported: each side loads modules that cannot run on the other.
const { device } =
  Platform.OS === 'web' ? require('./app/browser/index.js') : require('./app/phone.js');

// Tests serve one export against many servers, so their page names its own.
const server = { baseURL: globalThis.ARNIKA_API_URL ?? process.env.EXPO_PUBLIC_API_URL };

registerRootComponent(() => <App device={device} server={server} />);
