import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../../constants/theme';

export function Icon({ name, size = 22, tone = 'bright' }) {
  return <Ionicons name={name} size={size} color={useColors()[tone]} aria-hidden />;
}
