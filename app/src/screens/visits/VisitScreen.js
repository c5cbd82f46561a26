import { Ticket } from '../../components/booking/Ticket';
import {
  Button,
  CallButton,
  Foot,
  Loaded,
  Notice,
  OfflineReason,
  Page,
  Screen,
} from '../../components/common';
import { AddToCalendar } from '../../components/visits/AddToCalendar';
import { ChangeButtons } from '../../components/visits/ChangeButtons';
import { MoneyNotice, PayButton } from '../../components/visits/Paying';
import { VisitWatch } from '../../components/visits/VisitWatch';
import { useReadNotificationsOf } from '../../hooks/useNotifications';
import { useNow } from '../../hooks/useNow';
import { useIsOffline } from '../../hooks/useSession';
import { useStartBooking } from '../../hooks/useSlots';
import { useVisit } from '../../hooks/useVisits';
import { searchLike } from '../../utils/slotFilters';
import { isUpcoming } from '../../utils/visits';

function VisitDetails({ visit, query }) {
  const isAhead = isUpcoming(visit, useNow());
  const isOffline = useIsOffline();
  const startBooking = useStartBooking();
  useReadNotificationsOf(visit);

  return (
    <>
      <Page queries={[query]}>
        <MoneyNotice visit={visit} />
        <Ticket visit={visit} />
        {visit.cancelReason && (
          <Notice tone="muted" title="Why it was cancelled" message={visit.cancelReason} />
        )}
        <VisitWatch visit={visit} />
        {isAhead && <AddToCalendar slot={visit.slot} />}
        <CallButton facility={visit.slot.facility} />
      </Page>
      <Foot>
        <OfflineReason action={isAhead ? 'pay for, move or cancel a visit' : 'book'} />
        <PayButton visit={visit} />
        {isAhead ? (
          <ChangeButtons visit={visit} />
        ) : (
          <Button
            kind="soft"
            label="Book again"
            disabled={isOffline}
            onPress={() => startBooking(searchLike(visit.slot))}
          />
        )}
      </Foot>
    </>
  );
}

export function VisitScreen({ route }) {
  const query = useVisit(route.params.id);
  return (
    <Screen title="Visit">
      <Loaded query={query} gone="This visit is no longer available">
        {(visit) => <VisitDetails visit={visit} query={query} />}
      </Loaded>
    </Screen>
  );
}
