import { dueOf, formatMoney } from '@arnika/rules/money';
import { useNavigation } from '@react-navigation/native';
import { useCanPayOnline } from '../../hooks/useHome';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useIsOffline } from '../../hooks/useSession';
import { paymentQuery } from '../../services/payments';
import { moneyNoteOf } from '../../utils/visitMoney';
import { Button, Notice } from '../common';

export function MoneyNotice({ visit }) {
  const note = moneyNoteOf(visit, useScreenQuery(paymentQuery(visit.pendingPaymentId)).data);
  return note && <Notice {...note} />;
}

export function PayButton({ visit }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const due = dueOf(visit);
  if (!useCanPayOnline() || visit.status === 'no_show' || (due === 0 && !visit.pendingPaymentId))
    return null;

  const label = due > 0 ? `Pay ${formatMoney(due, visit.slot.currency)}` : 'Pay the difference';
  return (
    <Button
      icon="card-outline"
      label={label}
      disabled={isOffline}
      onPress={() => navigation.navigate('Pay', { visitId: visit.id })}
    />
  );
}
