import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useHome } from '../../hooks/useHome';
import { useToCollect } from '../../hooks/usePrescriptions';
import { useIsOffline } from '../../hooks/useSession';
import { useStartBooking } from '../../hooks/useSlots';
import { Across, Card, Disc, Down, Text } from '../common';

function QuickAction({ icon, label, detail, disabled, onPress }) {
  const tone = disabled ? 'muted' : undefined;
  return (
    <Card
      aria-label={`${label}, ${detail}`}
      disabled={disabled}
      isGreyed={disabled}
      onPress={onPress}
      style={styles.action}
    >
      <Disc icon={icon} tone={tone} />
      <Down>
        <Text kind="caption" tone={tone ?? 'text'} isCentred>
          {label}
        </Text>
        <Text kind="badge" tone="muted" isCentred style={styles.detail}>
          {detail}
        </Text>
      </Down>
    </Card>
  );
}

export function QuickActions() {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const newResults = useHome().data?.newResults;
  const toCollect = useToCollect().data?.length;

  return (
    <Across wraps gap="small" style={styles.actions}>
      <QuickAction
        icon="calendar"
        label="Book"
        detail={isOffline ? 'Needs signal' : 'Earliest slot'}
        disabled={isOffline}
        onPress={useStartBooking()}
      />
      <QuickAction
        icon="document-text"
        label="Results"
        detail={newResults ? `${newResults} new` : 'Lab and scans'}
        onPress={() => navigation.navigate('Results')}
      />
      <QuickAction
        icon="qr-code"
        label="Prescriptions"
        detail={toCollect ? `${toCollect} to collect` : 'QR codes'}
        onPress={() => navigation.navigate('Prescriptions')}
      />
    </Across>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch' },
  action: { flexGrow: 1, alignItems: 'center', gap: space.small, paddingHorizontal: 0 },
  detail: { fontWeight: '400', minWidth: 86 },
});
