import { useIsFocused } from '@react-navigation/native';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import { toastFailure } from '../utils/toast';
import { useIsInFront } from './useAppState';
import { useDevice } from './useSession';

// Quick toggling must not save the raised brightness as the one to go back to.
const inTurn = pLimit(1);

/** Keeps the screen bright while `isWanted`, and only while the patient is looking at this screen. */
export function useBrightness(isWanted) {
  const { display } = useDevice();
  const isFocused = useIsFocused();
  const isOn = useIsInFront() && isFocused && isWanted;

  useEffect(() => {
    if (!isOn) return undefined;
    const raised = inTurn(display.brighten).catch(toastFailure);
    return () => {
      inTurn(async () => (await raised)?.()).catch(toastFailure);
    };
  }, [isOn, display]);
}
