import { BookingStep } from '../../components/booking/BookingStep';
import { BookThis } from '../../components/booking/BookThis';
import { NoAvailability } from '../../components/booking/NoAvailability';
import { Proposal } from '../../components/booking/Proposal';
import { ZoneNote } from '../../components/booking/SlotFacts';
import { SlotFilters } from '../../components/booking/SlotFilters';
import { Button, FailureNotice, Foot, Loaded, Notice, Page } from '../../components/common';
import { WatchOffer } from '../../components/visits/WatchOffer';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useHold } from '../../hooks/useSlots';
import { useVisit } from '../../hooks/useVisits';
import { earliestQuery } from '../../services/slots';
import { startOf } from '../../utils/dates';

/** `refusal` is why the confirmation sent the patient back; `hopedBefore` comes with a watch's alert. */
export function EarliestSlotScreen({ navigation, route }) {
  const { search, refusal, hopedBefore } = route.params;
  const earliest = useScreenQuery(earliestQuery(search));
  const moving = useVisit(search.appointmentId).data;
  const hold = useHold(search, { onMutate: () => navigation.replaceParams({ search }) });
  const slot = earliest.data;

  function changeSearch(changed) {
    hold.reset();
    navigation.replaceParams({ search: changed });
  }

  return (
    <BookingStep step="slot" title="Earliest slot">
      <Page queries={[earliest]}>
        {moving && (
          <Notice icon="swap-horizontal" message={`Moving your visit of ${startOf(moving.slot)}`} />
        )}
        {hopedBefore && slot?.startAt >= hopedBefore && (
          <Notice
            tone="warning"
            message="The slot that opened has been taken. We will keep watching."
          />
        )}
        <SlotFilters search={search} onChange={changeSearch} />
        <Loaded isInline query={earliest}>
          {() =>
            slot ? (
              <>
                <Proposal slot={slot} />
                <ZoneNote slot={slot} />
                <WatchOffer search={search} before={slot.startAt} />
              </>
            ) : (
              <NoAvailability search={search} onSearch={changeSearch} />
            )
          }
        </Loaded>
      </Page>
      {(slot || hold.error || refusal) && (
        <Foot>
          <FailureNotice error={hold.error ?? refusal} />
          {slot && <BookThis slot={slot} search={search} hold={hold} />}
          {slot && (
            <Button
              kind="soft"
              label="Show later slots"
              onPress={() =>
                navigation.navigate('LaterSlots', { search, day: startOf(slot, 'YYYY-MM-DD') })
              }
            />
          )}
        </Foot>
      )}
    </BookingStep>
  );
}
