import { useNavigation } from '@react-navigation/native';
import { useUpcomingVisits } from '../../hooks/useVisits';
import { startOf } from '../../utils/dates';
import { paymentBadgeOf } from '../../utils/visitMoney';
import { dotted } from '../../utils/words';
import { RowCard } from '../common';

export function PaymentsToFinish() {
  const navigation = useNavigation();
  const { data: visits = [] } = useUpcomingVisits();

  return visits
    .filter((visit) => visit.pendingPaymentId || visit.payBy)
    .map((visit) => (
      <RowCard
        key={visit.id}
        isOutlined
        icon="card-outline"
        tone="warning"
        title={visit.payBy ? paymentBadgeOf(visit).label : 'Finish your payment'}
        detail={dotted(visit.slot.consultationType.specialty, startOf(visit.slot))}
        onPress={() =>
          navigation.navigate('Pay', { visitId: visit.id, paymentId: visit.pendingPaymentId })
        }
      />
    ));
}
