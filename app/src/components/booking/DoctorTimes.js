import { View } from 'react-native';
import { radius, space, themedSheet } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useAccessibility';
import { startOf } from '../../utils/dates';
import { dotted, initialsOf, priceOf } from '../../utils/words';
import { Across, Card, Disc, Down, Text, Touchable } from '../common';

/** A grid of `slots` that share a doctor, a facility and a price. */
export function DoctorTimes({ slots, chosenId, onChoose }) {
  const styles = useStyles();
  const width = useHasLargeText() ? '50%' : '33.33%';
  const [{ doctor, facility }] = slots;

  return (
    <Card>
      <Across>
        <Disc initials={initialsOf(doctor.displayName)} />
        <Down fills>
          <Text kind="strong">{doctor.displayName}</Text>
          <Text kind="secondary">{dotted(facility.name, priceOf(slots[0]))}</Text>
        </Down>
      </Across>
      <View role="radiogroup" aria-label={doctor.displayName} style={styles.grid}>
        {slots.map((slot) => (
          <View key={slot.id} style={[styles.cell, { width }]}>
            <Touchable
              role="radio"
              aria-checked={slot.id === chosenId}
              onPress={() => onChoose(slot.id)}
              style={[styles.time, slot.id === chosenId && styles.chosen]}
            >
              <Text tone={slot.id === chosenId ? 'white' : 'text'}>{startOf(slot, 'HH:mm')}</Text>
            </Touchable>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedSheet((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.tight },
  cell: { padding: space.tight },
  time: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosen: { backgroundColor: colors.brand, borderColor: colors.brand },
}));
