import { registerRootComponent } from 'expo';
import App from './src/App';
import { phone } from './src/device';

const server = { baseURL: process.env.EXPO_PUBLIC_API_URL };

export default function Arnika() {
  return <App device={phone} server={server} />;
}

registerRootComponent(Arnika);
