import { isTelephone } from '@arnika/rules/booking';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useSession';
import { toastFailure, toastTrouble } from '../../utils/toast';
import { addressOf } from '../../utils/words';
import { Button } from '../common';

// Calendars are synced and shared, so the entry names no specialty, doctor or facility.
function eventOf({ startAt, endAt, facility, consultationType }) {
  const isCall = isTelephone(consultationType);
  return {
    title: isCall ? 'Arnika call' : 'Arnika visit',
    location: isCall ? '' : addressOf(facility),
    notes: `Reception: ${facility.phone}`,
    startDate: new Date(startAt),
    endDate: new Date(endAt),
    timeZone: facility.timezone,
  };
}

export function AddToCalendar({ slot }) {
  const { calendar } = useDevice();
  const add = useAction({
    mutationFn: () => calendar.addEvent(eventOf(slot)),
    onSuccess: (isAllowed) =>
      isAllowed || toastTrouble("Allow calendar access in the phone's Settings first"),
    onError: toastFailure,
  });
  return <Button kind="soft" icon="calendar-outline" label="Add to calendar" onPress={add.run} />;
}
