import { isActive, isChangeable } from '@arnika/rules/booking';
import { useNow } from '../../hooks/useNow';
import { searchToMove } from '../../utils/slotFilters';
import { WatchOffer } from './WatchOffer';

export function VisitWatch({ visit }) {
  const canMove = isChangeable(visit.slot.startAt, useNow()) && isActive(visit);
  return (
    canMove && (
      <WatchOffer
        search={searchToMove(visit)}
        covers={(watch) => watch.appointmentId === visit.id}
      />
    )
  );
}
