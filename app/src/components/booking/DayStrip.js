import { FlatList } from 'react-native';
import { CARD_SHADOW, radius, space, themedSheet } from '../../constants/theme';
import { format } from '../../utils/dates';
import { Text, Touchable } from '../common';

export function DayStrip({ days, chosenDay, onChoose, onEndReached }) {
  const styles = useStyles();

  function renderDay({ item: { day, count } }) {
    const isChosen = day === chosenDay;
    const tone = isChosen ? 'white' : undefined;
    return (
      <Touchable
        role="radio"
        aria-checked={isChosen}
        aria-label={`${format(day, null, 'ddd D MMM')} ${count} free`}
        onPress={() => onChoose(day)}
        style={[styles.day, isChosen && styles.chosen]}
      >
        <Text kind="secondary" tone={tone}>
          {format(day, null, 'ddd')}
        </Text>
        <Text kind="strong" tone={tone}>
          {format(day, null, 'D MMM')}
        </Text>
        <Text kind="secondary" tone={tone}>
          {count} free
        </Text>
      </Touchable>
    );
  }

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Day"
      data={days}
      keyExtractor={({ day }) => day}
      renderItem={renderDay}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      style={styles.strip}
      contentContainerStyle={styles.days}
    />
  );
}

const useStyles = themedSheet((colors) => ({
  strip: { flexGrow: 0, marginHorizontal: -space.edge },
  days: { gap: space.small, paddingHorizontal: space.edge, paddingVertical: space.tight },
  day: {
    minWidth: 72,
    alignItems: 'center',
    padding: space.small,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
  chosen: { backgroundColor: colors.brand },
}));
