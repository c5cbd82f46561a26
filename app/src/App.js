import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PrivacyCover } from './components/common/PrivacyCover';
import { Toasts } from './components/common/Toasts';
import { IdleLock } from './components/session/IdleLock';
import { SessionGate } from './navigation/SessionGate';
import { createSession } from './session/createSession';
import { SessionContext } from './session/SessionContext';

/** `device` holds the adapters of `device/index.js`; `server` is axios's settings for the API. */
export default function App({ device, server }) {
  const [session] = useState(() => createSession(device));
  useEffect(() => session.start(server), [session, server]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <IdleLock>
              <SessionGate />
              <Toasts />
              <PrivacyCover />
            </IdleLock>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </SessionContext>
  );
}
