import { useEffect, useEffectEvent } from 'react';
import { useAction } from '../../hooks/useAction';
import { useSession, useSessionState, useSetting } from '../../hooks/useSession';
import { toastFailure } from '../../utils/toast';
import { Button } from '../common';

/** The ways in that need no password and no signal, for a patient who has chosen them. */
export function QuickUnlock() {
  const session = useSession();
  const { reason } = useSessionState();
  const usesBiometrics = useSetting('usesBiometrics');
  const usesScreenLock = useSetting('usesScreenLock');
  const unlock = useAction({ mutationFn: session.unlockWithBiometrics, onError: toastFailure });
  const openPharmacy = useAction({ mutationFn: session.openPharmacy, onError: toastFailure });

  // Once, and not on becoming active: the prompt itself makes the app inactive and active again.
  const promptOnArrival = useEffectEvent(() => {
    if (usesBiometrics && reason === 'returned') unlock.run();
  });
  useEffect(() => promptOnArrival(), []);

  return (
    <>
      {usesBiometrics && (
        <Button kind="soft" icon="finger-print" label="Use biometrics" onPress={unlock.run} />
      )}
      {usesScreenLock && (
        <Button
          kind="soft"
          icon="qr-code-outline"
          label="Show my prescriptions"
          onPress={openPharmacy.run}
        />
      )}
    </>
  );
}
