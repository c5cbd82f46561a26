import { useState } from 'react';
import { EmptyState, Loaded, Page, Screen } from '../../components/common';
import { PrescriptionDetails } from '../../components/prescriptions/PrescriptionDetails';
import { useToCollect } from '../../hooks/usePrescriptions';
import { useSession } from '../../hooks/useSession';

/** All that the phone's screen lock opens: the saved prescriptions to collect. */
export function PharmacyScreen() {
  const { lock } = useSession();
  const [shownId, setShownId] = useState();

  return (
    <Screen title="To collect" onBack={lock}>
      <Loaded query={useToCollect()}>
        {(toCollect) => (
          <Page>
            {toCollect.length > 0 ? (
              <PrescriptionDetails
                prescription={toCollect.find(({ id }) => id === shownId) ?? toCollect[0]}
                toCollect={toCollect}
                onShow={setShownId}
              />
            ) : (
              <EmptyState
                icon="qr-code-outline"
                title="Nothing to collect"
                advice="Sign in to check for new prescriptions."
              />
            )}
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}
