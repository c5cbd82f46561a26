import { isTelephone } from '@arnika/rules/booking';
import { CONTACT_ADVICE, tidyPhone } from '@arnika/rules/contact';
import { useController, useWatch } from 'react-hook-form';
import { useCanPayOnline } from '../../hooks/useHome';
import { useProfile } from '../../hooks/useProfile';
import { priceOf } from '../../utils/words';
import { Choice, Down, FormField, SectionTitle, Text } from '../common';

/** Repeats the choice beside the button, since a small screen may not have scrolled to it. */
export function PaymentReminder({ slot, control }) {
  const when = useWatch({ control, name: 'payAtVisit' }) ? 'at the desk' : 'now';
  return (
    slot.priceMinor > 0 && (
      <Text kind="secondary" isCentred>{`You pay ${priceOf(slot)} ${when}`}</Text>
    )
  );
}

export function PaymentTerms({ slot, control }) {
  const canPayOnline = useCanPayOnline();
  const country = useProfile().data?.country;
  const { value: payAtVisit, onChange } = useController({ control, name: 'payAtVisit' }).field;
  const isCall = isTelephone(slot.consultationType);

  return (
    <>
      {isCall && (
        <FormField
          control={control}
          name="callbackPhone"
          rules={{
            validate: (typed) => tidyPhone(typed, country) !== null || CONTACT_ADVICE.phone,
          }}
          label="Number for the doctor to ring"
          icon="call-outline"
          inputMode="tel"
          autoComplete="tel"
        />
      )}
      {slot.priceMinor > 0 && (
        <>
          <SectionTitle>Payment</SectionTitle>
          <Down gap="gap" role="radiogroup" aria-label="Payment">
            {canPayOnline && (
              <Choice
                title="Pay now"
                detail={
                  isCall
                    ? 'Within 30 minutes, to keep the booking'
                    : 'Refunded in full if you cancel in time'
                }
                isChosen={!payAtVisit}
                onPress={() => onChange(false)}
              />
            )}
            {!isCall && (
              <Choice
                title="Pay at visit"
                detail="At the reception desk"
                isChosen={payAtVisit}
                onPress={() => onChange(true)}
              />
            )}
          </Down>
        </>
      )}
    </>
  );
}
