import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../constants/theme';
import { useSession } from '../../hooks/useSession';

/** Whatever is tapped: large enough for a thumb, and seen to be pressed. */
export function Touchable({ role = 'button', onPress, style, ...props }) {
  const { idleClock } = useSession();

  // A screen reader presses without a touch, which the idle lock would not see.
  function press() {
    idleClock.noteActivity();
    onPress();
  }

  return (
    <Pressable
      {...props}
      role={role}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: 0.7 },
});
