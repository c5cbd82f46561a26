import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  BrandCover,
  Button,
  EmptyState,
  FailureNotice,
  Foot,
  Page,
  Screen,
} from '../../components/common';
import { ScreenLockToggle } from '../../components/session/AccessToggles';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useSession';
import { useUnlockCapabilities } from '../../hooks/useUnlockCapabilities';

const OFFERS = {
  biometrics: {
    icon: 'finger-print',
    title: 'Sign in with your fingerprint or face?',
    advice:
      'No password next time, and your prescriptions and results open even where there is no signal. You can change this in Profile.',
  },
  screenLock: {
    icon: 'qr-code-outline',
    title: 'Prescriptions with no signal',
    advice:
      'Your password needs a connection, and many pharmacies have none. You can change this in Profile.',
  },
};

export function EnrolmentScreen() {
  const { settings, enrolBiometrics } = useSession();
  const { data: phone, isPending } = useUnlockCapabilities();
  const hasOffer = phone?.hasScreenLock;

  const finish = () => settings.set({ wasOfferedEnrolment: true });
  const enrol = useAction({
    mutationFn: enrolBiometrics,
    onSuccess: (isEnrolled) => isEnrolled && finish(),
  });

  useEffect(() => {
    if (!isPending && !hasOffer) settings.set({ wasOfferedEnrolment: true });
  }, [isPending, hasOffer, settings]);

  if (!hasOffer) return <BrandCover />;
  return (
    <Screen header={<SafeAreaView edges={['top']} />}>
      <StatusBar style="auto" />
      <Page>
        <EmptyState {...OFFERS[phone.hasBiometrics ? 'biometrics' : 'screenLock']} />
        <ScreenLockToggle />
      </Page>
      <Foot>
        <FailureNotice error={enrol.error} />
        {phone.hasBiometrics && (
          <Button label="Enable biometrics" isBusy={enrol.isPending} onPress={enrol.run} />
        )}
        <Button kind="soft" label={phone.hasBiometrics ? 'Not now' : 'Continue'} onPress={finish} />
      </Foot>
    </Screen>
  );
}
