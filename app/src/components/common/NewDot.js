import { View } from 'react-native';
import { radius, themedSheet } from '../../constants/theme';

export const NewDot = () => <View role="img" aria-label="New" style={useStyles().dot} />;

const useStyles = themedSheet((colors) => ({
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.bright },
}));
