import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

const DOUBLE_TAP_TIME = 500;

/** A style that ignores taps just after mounting, so that a double tap cannot press what its first half opened. */
export function useTapGuard() {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_TIME);
    return () => clearTimeout(timer);
  }, []);
  return isNew && styles.guard;
}

const styles = StyleSheet.create({
  guard: { pointerEvents: 'box-only' },
});
