import { useState } from 'react';
import { ZoneNote } from '../../components/booking/SlotFacts';
import {
  Button,
  Down,
  EmptyState,
  ListPage,
  Loaded,
  OfflineReason,
  RowCard,
  Screen,
  UnderlinedTabs,
} from '../../components/common';
import { VisitRow } from '../../components/visits/VisitRow';
import { useIsOffline } from '../../hooks/useSession';
import { useStartBooking } from '../../hooks/useSlots';
import { usePastVisits, useUpcomingVisits } from '../../hooks/useVisits';
import { useWatches } from '../../hooks/useWatches';
import { differsFromPhone, startOf } from '../../utils/dates';
import { groupBy } from '../../utils/groupBy';

const SCOPES = { upcoming: 'Upcoming', past: 'Past' };

const EMPTY = {
  upcoming: { title: 'No upcoming visits', advice: 'We will find the earliest slot in your city.' },
  past: { title: 'No past visits', advice: 'Visits that are over or cancelled will be here.' },
};

export function VisitsScreen({ navigation }) {
  const [scope, setScope] = useState('upcoming');
  const query = { upcoming: useUpcomingVisits(), past: usePastVisits() }[scope];
  const { data: watches = [] } = useWatches();
  const abroad = query.data?.find(({ slot }) =>
    differsFromPhone(slot.startAt, slot.facility.timezone),
  );

  const nextSteps = (
    <Down gap="gap">
      {watches.length > 0 && (
        <RowCard
          icon="notifications-outline"
          title="Slot watches"
          detail={`${watches.length} active`}
          onPress={() => navigation.navigate('Watches')}
        />
      )}
      <Button
        kind="soft"
        icon="add"
        label="Book a visit"
        disabled={useIsOffline()}
        onPress={useStartBooking()}
      />
      <OfflineReason action="book" />
    </Down>
  );

  return (
    <Screen isTab title="Visits">
      <UnderlinedTabs options={SCOPES} value={scope} onChange={setScope} />
      <Loaded query={query}>
        {(visits) => (
          <ListPage
            key={scope}
            queries={[query]}
            header={abroad && <ZoneNote slot={abroad.slot} />}
            rows={
              scope === 'past'
                ? groupBy(visits, ({ slot }) => startOf(slot, 'YYYY')).flat(2)
                : visits
            }
            renderRow={(visit) => (
              <VisitRow
                visit={visit}
                onPress={() => navigation.navigate('Visit', { id: visit.id })}
              />
            )}
            empty={<EmptyState icon="calendar-outline" {...EMPTY[scope]} />}
            footer={scope === 'upcoming' ? nextSteps : null}
          />
        )}
      </Loaded>
    </Screen>
  );
}
