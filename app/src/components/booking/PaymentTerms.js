import { isTelephone } from '@arnika/rules/booking';
import { CONTACT_ADVICE, tidyPhone } from '@arnika/rules/contact';
import { useController } from 'react-hook-form';
import { useCanPayOnline } from '../../hooks/useHome';
import { useProfile } from '../../hooks/useProfile';
import { Choice, Down, FormField, SectionTitle } from '../common';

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
