import { useNavigation } from '@react-navigation/native';
import { useIsOffline } from '../../hooks/useSession';
import { useStartBooking } from '../../hooks/useSlots';
import { Across, Button, Foot, OfflineReason } from '../common';

export function ResultSteps({ result: { kind, previousId, nextId, followUpTypeId, facility } }) {
  const navigation = useNavigation();
  const startBooking = useStartBooking();
  const isOffline = useIsOffline();

  const exams = Object.entries({ 'Earlier exam': previousId, 'Later exam': nextId }).filter(
    ([, id]) => id && kind === 'ultrasound',
  );
  if (exams.length === 0 && !followUpTypeId) return null;

  return (
    <Foot>
      <Across wraps gap="small">
        {exams.map(([label, id]) => (
          <Button
            key={label}
            grows
            kind="soft"
            label={label}
            onPress={() => navigation.setParams({ id })}
          />
        ))}
        {followUpTypeId && (
          <Button
            grows
            kind="soft"
            label="Book follow-up"
            disabled={isOffline}
            onPress={() => startBooking({ typeId: followUpTypeId, cityId: facility?.cityId })}
          />
        )}
      </Across>
      {followUpTypeId && <OfflineReason action="book" />}
    </Foot>
  );
}
