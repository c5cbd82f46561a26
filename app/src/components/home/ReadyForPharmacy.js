import { isNotYetValid } from '@arnika/rules/prescriptions';
import { useNavigation } from '@react-navigation/native';
import { useNow } from '../../hooks/useNow';
import { useToCollect } from '../../hooks/usePrescriptions';
import { nameOfDrug, urgencyOf } from '../../utils/prescriptions';
import { dotted } from '../../utils/words';
import { Badge, RowCard, SectionTitle } from '../common';

export function ReadyForPharmacy() {
  const navigation = useNavigation();
  const now = useNow();
  const [urgent, ...others] =
    useToCollect().data?.filter((prescription) => !isNotYetValid(prescription, now)) ?? [];
  if (!urgent) return null;

  return (
    <>
      <SectionTitle>Ready for the pharmacy</SectionTitle>
      <RowCard
        icon="qr-code-outline"
        title={urgent.items.map(nameOfDrug).join(', ')}
        detail={dotted(
          urgencyOf(urgent, now).label,
          others.length > 0 && `and ${others.length} more`,
        )}
        trail={urgent.qrPayload && <Badge label="Show QR" />}
        hasArrow={!urgent.qrPayload}
        onPress={() => navigation.navigate('Prescription', { id: urgent.id })}
      />
    </>
  );
}
