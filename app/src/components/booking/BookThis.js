import { isTelephone, MAX_UPCOMING_VISITS } from '@arnika/rules/booking';
import { REFUSALS } from '../../constants/wording';
import { useHome } from '../../hooks/useHome';
import { useIsOffline } from '../../hooks/useSession';
import { useUpcomingVisits } from '../../hooks/useVisits';
import { Button, CallButton, Notice, OfflineReason, Text } from '../common';

const useIsAtVisitLimit = () => useUpcomingVisits().data?.length >= MAX_UPCOMING_VISITS;

export const VisitLimitNotice = () =>
  useIsAtVisitLimit() && <Notice tone="warning" message={REFUSALS.too_many_upcoming} />;

/** The button that holds a slot, or what to do where the app cannot book it. */
export function BookThis({ slot, search, hold }) {
  const isOffline = useIsOffline();
  const isNewVisit = !search.appointmentId;
  const isAtLimit = useIsAtVisitLimit() && isNewVisit;
  const cannotPrepay = useHome().data?.onlinePayment === false && isNewVisit;

  if (slot && hold.error?.code === 'past_cutoff')
    return <CallButton kind="main" facility={slot.facility} />;
  if (cannotPrepay && slot?.priceMinor > 0 && isTelephone(slot.consultationType)) {
    return (
      <>
        <Text kind="secondary" isCentred>
          {REFUSALS.prepayment_required}
        </Text>
        <CallButton kind="main" facility={slot.facility} />
      </>
    );
  }
  return (
    <>
      <OfflineReason action="book" />
      {isAtLimit && (
        <Text kind="secondary" isCentred>
          {REFUSALS.too_many_upcoming}
        </Text>
      )}
      <Button
        label="Book this"
        disabled={!slot || isOffline || isAtLimit}
        isBusy={hold.isPending}
        onPress={() => hold.run(slot)}
      />
    </>
  );
}
