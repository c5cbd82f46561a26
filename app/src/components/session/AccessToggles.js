import { useAction } from '../../hooks/useAction';
import { useSession, useSetting } from '../../hooks/useSession';
import { useUnlockCapabilities } from '../../hooks/useUnlockCapabilities';
import { toastFailure } from '../../utils/toast';
import { Toggle } from '../common';

export function BiometricsToggle() {
  const session = useSession();
  const isOn = useSetting('usesBiometrics');
  const isPossible = useUnlockCapabilities().data?.hasBiometrics;
  const change = useAction({
    mutationFn: (wanted) => (wanted ? session.enrolBiometrics() : session.withdrawBiometrics()),
    onError: toastFailure,
  });

  return (
    <Toggle
      icon="finger-print"
      label="Fingerprint or face sign-in"
      detail={
        isPossible
          ? 'Opens Arnika even with no signal'
          : 'First set up a fingerprint or face on this phone'
      }
      isOn={isOn}
      disabled={!isPossible && !isOn}
      onChange={(wanted) => change.run(wanted)}
    />
  );
}

export function ScreenLockToggle() {
  const { settings } = useSession();
  const isOn = useSetting('usesScreenLock');
  const isPossible = useUnlockCapabilities().data?.hasScreenLock;

  return (
    <Toggle
      icon="keypad-outline"
      label="Open my prescriptions with this phone's screen lock"
      detail={
        isPossible
          ? 'Anyone who can unlock this phone will see the prescriptions to collect, and nothing else'
          : 'First set up a screen lock on this phone'
      }
      isOn={isOn}
      disabled={!isPossible && !isOn}
      onChange={(usesScreenLock) => settings.set({ usesScreenLock })}
    />
  );
}
