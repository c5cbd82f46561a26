import { useState } from 'react';
import { createStore } from 'zustand';
import { BrandCover } from '../components/common';
import { useSessionState, useSetting } from '../hooks/useSession';
import { PharmacyScreen } from '../screens/prescriptions/PharmacyScreen';
import { EnrolmentScreen } from '../screens/session/EnrolmentScreen';
import { SignInScreen } from '../screens/session/SignInScreen';
import { PatientStack } from './PatientStack';
import { ScreenStack } from './ScreenStack';

// A locked app holds none of the patient's screens, only the place to come back to.
function PatientSide({ status }) {
  const [place] = useState(() => createStore(() => undefined));
  const wasOfferedEnrolment = useSetting('wasOfferedEnrolment');

  if (status !== 'open') return null;
  return wasOfferedEnrolment ? <PatientStack place={place} /> : <EnrolmentScreen />;
}

export function SessionGate() {
  const { status } = useSessionState();
  return (
    <>
      {status === 'starting' && <BrandCover />}
      {(status === 'signedOut' || status === 'locked') && <SignInScreen />}
      {status === 'pharmacy' && <ScreenStack screens={{ Pharmacy: PharmacyScreen }} />}
      <PatientSide key={useSetting('patientId')} status={status} />
    </>
  );
}
