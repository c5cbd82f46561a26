import { useQuery } from '@tanstack/react-query';
import { useDevice } from './useSession';

/** Whether this phone `hasBiometrics` and `hasScreenLock`. */
export function useUnlockCapabilities() {
  const { biometrics } = useDevice();
  return useQuery({ queryKey: ['unlock capabilities'], queryFn: biometrics.capabilities });
}
