import { SECOND } from '@arnika/rules/time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time, for screens whose words change as it passes. */
export function useNow(interval = 10 * SECOND) {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const tick = () => setNow(new Date());
    const timer = setInterval(tick, interval);
    const returning = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      returning.remove();
    };
  }, [interval]);

  return now;
}
