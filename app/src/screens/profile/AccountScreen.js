import { Loaded, Page, Screen, SectionTitle } from '../../components/common';
import { Identity } from '../../components/profile/Identity';
import { SignOut } from '../../components/profile/SignOut';
import { BiometricsToggle, ScreenLockToggle } from '../../components/session/AccessToggles';
import { useProfile } from '../../hooks/useProfile';

export function AccountScreen() {
  const profile = useProfile();
  return (
    <Screen isTab title="Profile">
      <Page queries={[profile]}>
        <Loaded isInline query={profile}>
          {(patient) => <Identity patient={patient} />}
        </Loaded>
        <SectionTitle>On this phone</SectionTitle>
        <BiometricsToggle />
        <ScreenLockToggle />
        <SignOut />
      </Page>
    </Screen>
  );
}
