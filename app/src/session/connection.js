import { SECOND } from '@arnika/rules/time';
import { createStore } from 'zustand';
import { serverAnswers } from '../services/health';

const PROBE_INTERVAL = 3 * SECOND;

/** Whether the app is offline: with no network, or with one that does not reach the server. */
export function createConnection(network) {
  const store = createStore(() => ({ isOffline: false }));
  let hasNetwork = false;
  let isProbing = false;
  let timer;

  async function probe() {
    if (isProbing || !hasNetwork) return;
    clearTimeout(timer);
    isProbing = true;
    const answers = await serverAnswers();
    isProbing = false;
    if (!hasNetwork) return;
    store.setState({ isOffline: !answers });
    if (!answers) timer = setTimeout(probe, PROBE_INTERVAL);
  }

  function start() {
    const stopWatching = network.watch((isConnected) => {
      hasNetwork = isConnected;
      if (hasNetwork) probe();
      else store.setState({ isOffline: true });
    });
    return function stop() {
      hasNetwork = false;
      clearTimeout(timer);
      stopWatching();
    };
  }

  return { store, probe, start };
}
