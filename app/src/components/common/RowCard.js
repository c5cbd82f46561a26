import { StyleSheet, useWindowDimensions } from 'react-native';
import { useHasLargeText } from '../../hooks/useAccessibility';
import { Card } from './Card';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { Down } from './Layout';
import { Text } from './Text';

/** A list's row: a disc or `lead`, a title with what is under it, then `trail` and an arrow. */
export function RowCard({
  icon,
  tone,
  lead,
  title,
  detail,
  trail,
  hasArrow = true,
  children,
  ...card
}) {
  const hasLargeText = useHasLargeText();
  const hasRoomForDisc = useWindowDimensions().width >= 360 || !trail;
  const greyed = card.isGreyed ? 'muted' : undefined;

  return (
    <Card {...card} style={styles.row}>
      {lead ?? (icon && hasRoomForDisc && <Disc icon={icon} tone={greyed ?? tone} />)}
      <Down fills style={styles.words}>
        <Text kind="strong" tone={greyed}>
          {title}
        </Text>
        {detail ? <Text kind="secondary">{detail}</Text> : null}
        {children}
        {hasLargeText && trail}
      </Down>
      {!hasLargeText && trail}
      {!hasLargeText && hasArrow && card.onPress && (
        <Icon name="chevron-forward" size={20} tone="muted" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { gap: 2, alignItems: 'flex-start' },
});
