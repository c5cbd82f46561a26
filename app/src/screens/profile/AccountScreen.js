import { Loaded, Page, Screen, SectionTitle } from '../../components/common';
import { ContactForm } from '../../components/profile/ContactForm';
import { DataDeletion } from '../../components/profile/DataDeletion';
import { Identity } from '../../components/profile/Identity';
import { NotificationHint } from '../../components/profile/NotificationHint';
import { SignOut } from '../../components/profile/SignOut';
import { BiometricsToggle, ScreenLockToggle } from '../../components/session/AccessToggles';
import { useProfile } from '../../hooks/useProfile';

export function AccountScreen() {
  const profile = useProfile();
  return (
    <Screen isTab title="Profile">
      <Page queries={[profile]}>
        <Loaded isInline query={profile}>
          {(patient) => (
            <>
              <Identity patient={patient} />
              <SectionTitle>Contact details</SectionTitle>
              <ContactForm patient={patient} />
            </>
          )}
        </Loaded>
        <SectionTitle>On this phone</SectionTitle>
        <BiometricsToggle />
        <ScreenLockToggle />
        <NotificationHint />
        <SignOut />
        <SectionTitle>Your data</SectionTitle>
        <DataDeletion />
      </Page>
    </Screen>
  );
}
