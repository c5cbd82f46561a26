import { Linking } from 'react-native';
import { toastTrouble } from '../../utils/toast';
import { Button } from './Button';

export function CallButton({ facility: { phone }, kind = 'soft' }) {
  const call = () =>
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
      toastTrouble('This device cannot make calls'),
    );
  return <Button kind={kind} icon="call-outline" label={`Call ${phone}`} onPress={call} />;
}
