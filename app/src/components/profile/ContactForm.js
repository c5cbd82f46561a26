import { CONTACT_LENGTHS, countryCodeOf, countryNameOf, countryNames } from '@arnika/rules/contact';
import { useController } from 'react-hook-form';
import { useContactForm, useSaveContact } from '../../hooks/useContactForm';
import { useIsOffline } from '../../hooks/useSession';
import { toast, toastFailure } from '../../utils/toast';
import {
  Across,
  Button,
  Card,
  FailureNotice,
  FormField,
  Notice,
  OfflineReason,
  Select,
} from '../common';

const COUNTRIES = countryNames().sort();

function PendingEmail({ patient: { email, pendingEmail } }) {
  const isOffline = useIsOffline();
  const save = useSaveContact({
    onSuccess: (saved) => toast(saved.pendingEmail ? 'Link sent' : 'Change called off'),
    onError: toastFailure,
  });

  return (
    <Notice
      isNews
      tone="warning"
      icon="mail-unread-outline"
      message={`We sent a link to ${pendingEmail}. Your e-mail changes once you confirm it there.`}
    >
      <Across wraps gap="small">
        <Button
          grows
          kind="plain"
          label="Send again"
          disabled={isOffline}
          onPress={() => save.run({ email: pendingEmail })}
        />
        {email && (
          <Button
            grows
            kind="plain"
            label="Keep the old one"
            disabled={isOffline}
            onPress={() => save.run({ email })}
          />
        )}
      </Across>
    </Notice>
  );
}

export function ContactForm({ patient }) {
  const { control, submit, save } = useContactForm(patient);
  const { value: country, onChange: setCountry } = useController({
    control,
    name: 'country',
  }).field;
  const field = (name) => ({ control, name, maxLength: CONTACT_LENGTHS[name], autoCorrect: false });

  return (
    <Card>
      <FormField {...field('phone')} label="Phone" inputMode="tel" autoComplete="tel" />
      <FormField
        {...field('email')}
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
      {patient.pendingEmail && <PendingEmail patient={patient} />}
      <FormField {...field('street')} label="Street and number" autoComplete="street-address" />
      <FormField
        {...field('postalCode')}
        label="Postal code"
        autoComplete="postal-code"
        autoCapitalize="characters"
      />
      <FormField {...field('city')} label="Town or city" />
      <Select
        label="Country"
        placeholder="Not given"
        options={COUNTRIES}
        value={countryNameOf(country)}
        onChange={(name = '') => setCountry(countryCodeOf(name) ?? '')}
      />
      {!save.error?.fields && <FailureNotice error={save.error} />}
      <OfflineReason action="save" />
      <Button label="Save" disabled={useIsOffline()} isBusy={save.isPending} onPress={submit} />
    </Card>
  );
}
