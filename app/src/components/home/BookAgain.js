import { MODES } from '../../constants/wording';
import { useIsOffline } from '../../hooks/useSession';
import { useStartBooking } from '../../hooks/useSlots';
import { usePastVisits, useUpcomingVisits } from '../../hooks/useVisits';
import { groupBy } from '../../utils/groupBy';
import { searchLike } from '../../utils/slotFilters';
import { dotted } from '../../utils/words';
import { RowCard, SectionTitle } from '../common';

const MOST_SHOWN = 3;

export function BookAgain() {
  const isOffline = useIsOffline();
  const startBooking = useStartBooking();
  const { data: past = [] } = usePastVisits();
  const { data: upcoming = [] } = useUpcomingVisits();

  const slots = groupBy(past, (visit) => visit.consultationTypeId)
    .filter(([typeId]) => !upcoming.some((visit) => visit.consultationTypeId === typeId))
    .slice(0, MOST_SHOWN)
    .map(([, [latest]]) => latest.slot);

  return (
    <>
      {slots.length > 0 && <SectionTitle>Book again</SectionTitle>}
      {slots.map((slot) => (
        <RowCard
          key={slot.consultationTypeId}
          icon="repeat"
          title={slot.consultationType.specialty}
          detail={dotted(MODES[slot.consultationType.mode], slot.facility.city.name)}
          disabled={isOffline}
          isGreyed={isOffline}
          onPress={() => startBooking(searchLike(slot))}
        />
      ))}
    </>
  );
}
