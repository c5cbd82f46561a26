import { isChangeable } from '@arnika/rules/booking';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useIsOffline } from '../../hooks/useSession';
import { searchToMove } from '../../utils/slotFilters';
import { Across, Button } from '../common';
import { CallReceptionSheet } from './CallReceptionSheet';
import { CancelSheet } from './CancelSheet';

export function ChangeButtons({ visit }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  const ifInTime = (change) => () =>
    isChangeable(visit.slot.startAt, new Date()) ? change() : setSheet('call');
  const move = () => navigation.navigate('EarliestSlot', { search: searchToMove(visit) });

  return (
    <Across wraps gap="small">
      <Button grows kind="soft" label="Reschedule" disabled={isOffline} onPress={ifInTime(move)} />
      <Button
        grows
        kind="danger"
        label="Cancel"
        disabled={isOffline}
        onPress={ifInTime(() => setSheet('cancel'))}
      />
      {sheet === 'cancel' && <CancelSheet visit={visit} onClose={close} />}
      {sheet === 'call' && <CallReceptionSheet visit={visit} onClose={close} />}
    </Across>
  );
}
