import { Loaded, Page, Screen } from '../../components/common';
import { PrescriptionDetails } from '../../components/prescriptions/PrescriptionDetails';
import { useReadNotificationsOf } from '../../hooks/useNotifications';
import { usePrescription, useToCollect } from '../../hooks/usePrescriptions';

export function OnePrescriptionScreen({ navigation, route }) {
  const query = usePrescription(route.params.id);
  const { data: toCollect = [] } = useToCollect();
  useReadNotificationsOf(query.data);

  return (
    <Screen title="Prescription">
      <Loaded query={query} gone="This prescription is no longer available">
        {(prescription) => (
          <Page queries={[query]}>
            <PrescriptionDetails
              prescription={prescription}
              toCollect={toCollect}
              onShow={(id) => navigation.setParams({ id })}
            />
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}
