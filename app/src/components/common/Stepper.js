import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Across } from './Layout';
import { Text } from './Text';

export const SWIPE_DISTANCE = 50;

/** "2 of 3", between arrows. `onStep` gets -1 or 1. */
export function Stepper({ noun, index, count, onStep }) {
  return (
    <Across isSpread style={styles.stepper}>
      <IconButton
        label={`Previous ${noun}`}
        icon="chevron-back"
        tone="bright"
        disabled={index === 0}
        onPress={() => onStep(-1)}
      />
      <Text kind="caption" tone="bright" aria-live="polite">{`${index + 1} of ${count}`}</Text>
      <IconButton
        label={`Next ${noun}`}
        icon="chevron-forward"
        tone="bright"
        disabled={index === count - 1}
        onPress={() => onStep(1)}
      />
    </Across>
  );
}

const styles = StyleSheet.create({
  stepper: { alignSelf: 'stretch' },
});
