import { shortDate } from '../../utils/dates';
import { drugNamesOf, isVoid, PRESCRIPTION_STATES, urgencyOf } from '../../utils/prescriptions';
import { dotted } from '../../utils/words';
import { Badges, RowCard } from '../common';

export function PrescriptionRow({ prescription, now, onPress }) {
  const { icon, ...badge } = PRESCRIPTION_STATES[prescription.status];
  const { issuedAt, timezone, doctor } = prescription;

  return (
    <RowCard
      icon={icon}
      title={drugNamesOf(prescription)}
      detail={dotted(shortDate(issuedAt, timezone), doctor.displayName)}
      isGreyed={isVoid(prescription)}
      onPress={onPress}
    >
      <Badges of={[badge, urgencyOf(prescription, now)]} />
    </RowCard>
  );
}
