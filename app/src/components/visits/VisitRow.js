import { View } from 'react-native';
import { radius, space, themedSheet } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useAccessibility';
import { nameOfType } from '../../utils/consultationTypes';
import { startOf } from '../../utils/dates';
import { paymentBadgeOf } from '../../utils/visitMoney';
import { statusBadgeOf } from '../../utils/visits';
import { dotted } from '../../utils/words';
import { Badges, RowCard, Text } from '../common';

export function VisitRow({ visit, onPress }) {
  const styles = useStyles();
  const hasLeaf = !useHasLargeText();
  const { slot } = visit;

  const calendarLeaf = (
    <View style={styles.leaf}>
      <Text kind="figure" tone="accent">
        {startOf(slot, 'D')}
      </Text>
      <Text kind="badge" tone="accent">
        {startOf(slot, 'MMM')}
      </Text>
    </View>
  );
  return (
    <RowCard
      lead={hasLeaf && calendarLeaf}
      title={nameOfType(slot.consultationType)}
      detail={dotted(startOf(slot, hasLeaf ? 'ddd HH:mm' : undefined), slot.doctor.displayName)}
      onPress={onPress}
    >
      <Badges of={[statusBadgeOf(visit), paymentBadgeOf(visit)]} />
    </RowCard>
  );
}

const useStyles = themedSheet((colors) => ({
  leaf: {
    minWidth: 52,
    alignItems: 'center',
    padding: space.small,
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
}));
