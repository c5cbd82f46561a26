import { EmptyState, ListPage, Loaded, Notice, Screen, Text } from '../../components/common';
import { WatchCard } from '../../components/visits/WatchOffer';
import { useWatches } from '../../hooks/useWatches';
import { nameOfType } from '../../utils/consultationTypes';
import { shortDate } from '../../utils/dates';

const renderWatch = (watch) => (
  <WatchCard watch={watch} title={nameOfType(watch.type)}>
    <Text kind="secondary">Ends {shortDate(watch.endsAt, watch.timezone)}</Text>
  </WatchCard>
);

export function WatchesScreen() {
  const query = useWatches();
  return (
    <Screen title="Slot watches">
      <Loaded query={query}>
        {(watches) => (
          <ListPage
            queries={[query]}
            rows={watches}
            renderRow={renderWatch}
            empty={
              <EmptyState
                icon="notifications-outline"
                title="No slot watches"
                advice="Start one from a search, or from a booked visit."
              />
            }
            footer={
              <Notice message="A watch tells you at most once an hour, and never books for you." />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
