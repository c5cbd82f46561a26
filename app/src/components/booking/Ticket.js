import { changeableUntil, isChangeable } from '@arnika/rules/booking';
import { MODES } from '../../constants/wording';
import { useNow } from '../../hooks/useNow';
import { dayAndTime, startOf } from '../../utils/dates';
import { paymentBadgeOf } from '../../utils/visitMoney';
import { isUpcoming, statusBadgeOf } from '../../utils/visits';
import { dotted, lengthOf, priceOf } from '../../utils/words';
import { Across, Badges, Card, Divider, Down, Fact, Text } from '../common';
import { DoctorAndPlace, ZoneNote } from './SlotFacts';

function termsOfChange({ startAt, facility }, now) {
  if (!isChangeable(startAt, now)) return 'Only reception can change or cancel it';
  return `Change or cancel until ${dayAndTime(changeableUntil(startAt), facility.timezone)}`;
}

/** A `slot` that is about to be booked, or a `visit` that was. */
export function Ticket({ visit, slot = visit.slot }) {
  const now = useNow();
  const isAhead = !visit || isUpcoming(visit, now);
  const { specialty, mode } = slot.consultationType;

  return (
    <>
      <Card>
        <Down>
          <Text kind="section">{specialty}</Text>
          <Text kind="secondary">{dotted(MODES[mode], lengthOf(slot))}</Text>
          {visit && <Badges of={[statusBadgeOf(visit), paymentBadgeOf(visit)]} />}
        </Down>
        <Divider isDashed />
        <Fact
          icon="calendar-outline"
          title={startOf(slot, isAhead ? 'ddd D MMMM, HH:mm' : 'ddd D MMMM YYYY, HH:mm')}
          detail={isAhead && termsOfChange(slot, now)}
        />
        <DoctorAndPlace slot={slot} callbackPhone={visit?.callbackPhone} />
        <Divider isDashed />
        <Across wraps isSpread>
          <Text>Price</Text>
          <Text kind="figure">{priceOf(slot)}</Text>
        </Across>
      </Card>
      <ZoneNote slot={slot} />
    </>
  );
}
