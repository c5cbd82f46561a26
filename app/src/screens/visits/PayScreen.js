import { formatMoney } from '@arnika/rules/money';
import { dateIn } from '@arnika/rules/time';
import {
  Button,
  Card,
  EmptyState,
  Fact,
  FailureNotice,
  Foot,
  Loaded,
  OfflineReason,
  Page,
  Screen,
} from '../../components/common';
import { MoneyNotice } from '../../components/visits/Paying';
import { useReadNotificationsOf } from '../../hooks/useNotifications';
import { usePayment } from '../../hooks/usePayment';
import { useIsOffline } from '../../hooks/useSession';
import { useVisit } from '../../hooks/useVisits';
import { startOf } from '../../utils/dates';
import { searchToMove } from '../../utils/slotFilters';

const WAITING = {
  icon: 'card-outline',
  title: 'Waiting for your payment',
  advice: 'Finish it on the payment page. The outcome will show here.',
};
const PAID = { icon: 'checkmark', tone: 'good', title: 'Payment received' };
const FAILED = {
  icon: 'close',
  tone: 'bad',
  title: 'Payment failed – appointment kept, pay later from details',
};
const CANCELLED = { icon: 'close', tone: 'bad', title: 'This visit was cancelled' };
const NOT_MOVED = { icon: 'close', tone: 'bad', title: 'Your visit stays at its old time' };

function outcomeOf({ status, sheetUrl, moveSlotId }, visit) {
  if (visit?.status === 'cancelled') return { ...CANCELLED, advice: visit.cancelReason };
  if (sheetUrl) return WAITING;
  const isPaid = status === 'succeeded' || status === 'refunded';
  if (!moveSlotId) return isPaid ? PAID : FAILED;

  if (!isPaid)
    return { ...NOT_MOVED, advice: 'The payment of the difference failed.', canChooseAgain: true };
  if (visit?.slotId === moveSlotId) return { ...PAID, advice: 'Your visit is moved.' };
  // The visit may not have been read again yet.
  const wasReturned = status === 'refunded' || visit?.refundDueMinor > 0;
  return wasReturned
    ? { ...NOT_MOVED, advice: 'The slot was no longer available, so the difference is refunded.' }
    : PAID;
}

export function PayScreen({ navigation, route }) {
  const { query, start, openSheet } = usePayment(route.params);
  const visit = useVisit(route.params.visitId).data;
  const isOffline = useIsOffline();
  useReadNotificationsOf(visit);

  function chooseAgain({ moveStartAt }) {
    navigation.replace('LaterSlots', {
      search: searchToMove(visit),
      day: dateIn(moveStartAt, visit.slot.facility.timezone),
    });
  }

  function renderPayment(payment) {
    const outcome = outcomeOf(payment, visit);
    const isUnpaid = outcome === WAITING || outcome === FAILED;
    return (
      <>
        <Page>
          <EmptyState isNews {...outcome} />
          <Card>
            <Fact
              icon="card-outline"
              title={formatMoney(payment.amountMinor, payment.currency)}
              detail={payment.moveSlotId && 'The difference for the new slot'}
            />
            {visit && (
              <Fact
                icon="calendar-outline"
                title={visit.slot.consultationType.specialty}
                detail={startOf(visit.slot)}
              />
            )}
          </Card>
          {visit && <MoneyNotice visit={visit} />}
        </Page>
        <Foot>
          <FailureNotice error={start.error} />
          {isUnpaid && <OfflineReason action="pay" />}
          {outcome === WAITING && (
            <Button
              label="Open the payment page"
              disabled={isOffline}
              onPress={() => openSheet(payment)}
            />
          )}
          {outcome === FAILED && (
            <Button
              label="Try again"
              disabled={isOffline}
              isBusy={start.isPending}
              onPress={start.run}
            />
          )}
          {outcome.canChooseAgain && visit && (
            <Button
              kind="soft"
              label="Choose the slot again"
              disabled={isOffline}
              onPress={() => chooseAgain(payment)}
            />
          )}
          <Button
            kind={isUnpaid ? 'soft' : 'main'}
            label={isUnpaid ? 'Pay later' : 'Continue'}
            onPress={navigation.goBack}
          />
        </Foot>
      </>
    );
  }

  return (
    <Screen title="Payment">
      <Loaded query={query}>{renderPayment}</Loaded>
    </Screen>
  );
}
