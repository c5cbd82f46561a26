import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../../hooks/useAccessibility';
import { startOf } from '../../utils/dates';
import { priceOf } from '../../utils/words';
import { Card, Down, Text } from '../common';

function Side({ label, slot, isNew, style }) {
  return (
    <Card accessible isOutlined={isNew} isGreyed={!isNew} style={style}>
      <Down>
        <Text kind="caption">{label}</Text>
        <Text kind="strong">{startOf(slot, 'ddd D MMM')}</Text>
        <Text kind="large" tone={isNew ? 'bright' : 'muted'}>
          {startOf(slot, 'HH:mm')}
        </Text>
        <Text kind="secondary">
          {[slot.doctor.displayName, slot.facility.name, priceOf(slot)].join('\n')}
        </Text>
      </Down>
    </Card>
  );
}

export function MoveComparison({ from, to }) {
  const isSideBySide = !useHasLargeText();
  return (
    <Down gap="gap" style={isSideBySide && styles.pair}>
      <Side label="Now" slot={from} style={isSideBySide && styles.half} />
      <Side label="Moves to" slot={to} isNew style={isSideBySide && styles.half} />
    </Down>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  half: { flex: 1 },
});
