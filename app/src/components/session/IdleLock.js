import { SECOND } from '@arnika/rules/time';
import { useEffect } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useSession, useSessionState } from '../../hooks/useSession';

const CHECK_INTERVAL = 5 * SECOND;

/** Locks the app once it has not been touched for a while, or has been away as long. */
export function IdleLock({ children }) {
  const { idleClock, lock } = useSession();
  const { status } = useSessionState();

  useEffect(() => {
    if (status !== 'open' && status !== 'pharmacy') return undefined;

    const timer = setInterval(() => {
      if (AppState.currentState !== 'background' && idleClock.isIdle()) lock('idle');
    }, CHECK_INTERVAL);
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active' && idleClock.isIdle()) lock('returned');
    });
    return () => {
      clearInterval(timer);
      returning.remove();
    };
  }, [status, idleClock, lock]);

  return (
    <View style={styles.app} onStartShouldSetResponderCapture={idleClock.noteActivity}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
