import { View } from 'react-native';
import { CARD_SHADOW, radius, space, themedSheet } from '../../constants/theme';
import { Touchable } from './Touchable';

export function Card({ isOutlined, isGreyed, style, ...props }) {
  const styles = useStyles();
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame
      {...props}
      style={[styles.card, isOutlined && styles.outlined, isGreyed && styles.greyed, style]}
    />
  );
}

const useStyles = themedSheet((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
    padding: space.edge - 2,
    gap: space.gap,
    boxShadow: CARD_SHADOW,
  },
  outlined: { borderColor: colors.bright },
  greyed: { backgroundColor: colors.mutedTint },
}));
