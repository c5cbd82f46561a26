import { BookingStep } from '../../components/booking/BookingStep';
import { BookThis } from '../../components/booking/BookThis';
import { NoAvailability } from '../../components/booking/NoAvailability';
import { Proposal } from '../../components/booking/Proposal';
import { ZoneNote } from '../../components/booking/SlotFacts';
import { SlotFilters } from '../../components/booking/SlotFilters';
import { Button, FailureNotice, Foot, Loaded, Notice, Page } from '../../components/common';
import { WatchOffer } from '../../components/visits/WatchOffer';
import { useHold, useProposal } from '../../hooks/useSlots';
import { useVisit } from '../../hooks/useVisits';
import { startOf } from '../../utils/dates';

/** `refusal` is why the confirmation sent the patient back; `announced` comes with a watch's alert. */
export function EarliestSlotScreen({ navigation, route }) {
  const { search, refusal, announced } = route.params;
  const proposal = useProposal(search, announced);
  const moving = useVisit(search.appointmentId).data;
  const hold = useHold(search, { onMutate: () => navigation.setParams({ refusal: undefined }) });
  const slot = proposal.data;
  const isAnnounced = announced && slot?.id === announced.slotId;

  function changeSearch(changed) {
    hold.reset();
    navigation.replaceParams({ search: changed });
  }

  return (
    <BookingStep step="slot" title={isAnnounced ? 'The slot that opened' : 'Earliest slot'}>
      <Page queries={[proposal]}>
        {moving && (
          <Notice icon="swap-horizontal" message={`Moving your visit of ${startOf(moving.slot)}`} />
        )}
        {announced && slot !== undefined && !isAnnounced && (
          <Notice
            tone="warning"
            message="The slot that opened has been taken. We will keep watching."
          />
        )}
        <SlotFilters search={search} onChange={changeSearch} />
        <Loaded isInline query={proposal}>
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
