import { isChangeable, isTelephone } from '@arnika/rules/booking';
import { SECOND } from '@arnika/rules/time';
import { useForm } from 'react-hook-form';
import { BookingStep } from '../../components/booking/BookingStep';
import { HoldCountdown } from '../../components/booking/HoldCountdown';
import { MoveComparison } from '../../components/booking/MoveComparison';
import { PaymentReminder, PaymentTerms } from '../../components/booking/PaymentTerms';
import { Ticket } from '../../components/booking/Ticket';
import { Button, FailureNotice, Foot, Notice, OfflineReason, Page } from '../../components/common';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { useIsOffline } from '../../hooks/useSession';
import { useVisit } from '../../hooks/useVisits';
import { priceChangeOf } from '../../utils/visitMoney';

export function ConfirmScreen({ route }) {
  const { search, slot, holdEndsAt } = route.params;
  const now = useNow(SECOND);
  const isOffline = useIsOffline();
  const moving = useVisit(search.appointmentId).data;
  const { confirm, holdAgain } = useConfirmation(route.params);
  const { control, handleSubmit } = useForm({
    defaultValues: {
      payAtVisit: !isTelephone(slot.consultationType),
      callbackPhone: useProfile().data?.phone ?? '',
    },
  });

  const priceChange = moving && priceChangeOf(moving, slot);
  const title = search.appointmentId ? 'Confirm new time' : 'Confirm booking';
  // After a lost reply the visit may exist, and only repeating the same request can find that out.
  const mayBeBooked = confirm.error && !(confirm.error.status < 500);
  const needsHold = holdEndsAt <= now && !mayBeBooked && !confirm.isPending;

  return (
    <BookingStep step="confirm" title={title}>
      <Page>
        <HoldCountdown timeLeft={holdEndsAt - now} />
        {!isChangeable(slot.startAt, now) && (
          <Notice
            tone="warning"
            message="This slot is less than 24 hours away. Once you confirm, you cannot change or cancel it in the app."
          />
        )}
        {moving && <MoveComparison from={moving.slot} to={slot} />}
        {priceChange && <Notice icon="card-outline" message={priceChange} />}
        <Ticket slot={slot} />
        {!search.appointmentId && <PaymentTerms slot={slot} control={control} />}
      </Page>
      <Foot>
        <FailureNotice error={needsHold ? holdAgain.error : confirm.error} />
        <OfflineReason action="confirm" />
        {!search.appointmentId && <PaymentReminder slot={slot} control={control} />}
        {needsHold ? (
          <Button
            label="Hold it again"
            disabled={isOffline}
            isBusy={holdAgain.isPending}
            onPress={() => holdAgain.run(slot)}
          />
        ) : (
          <Button
            label={mayBeBooked ? 'Try again' : title}
            disabled={isOffline}
            isBusy={confirm.isPending}
            onPress={handleSubmit((terms) => confirm.run(terms))}
          />
        )}
      </Foot>
    </BookingStep>
  );
}
