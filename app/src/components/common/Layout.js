import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';

/** Children side by side. With `wraps`, those that do not fit move to the next line. */
export function Across({ gap = 'gap', wraps, isSpread, style, ...props }) {
  return (
    <View
      {...props}
      style={[
        styles.across,
        wraps && styles.wraps,
        isSpread && styles.spread,
        { gap: space[gap] },
        style,
      ]}
    />
  );
}

/** Children one under another. With `fills`, it takes the room that its row has left. */
export function Down({ gap, fills, style, ...props }) {
  return <View {...props} style={[fills && styles.fills, { gap: space[gap] }, style]} />;
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wraps: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  fills: { flex: 1 },
});
