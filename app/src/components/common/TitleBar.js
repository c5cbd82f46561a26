import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedSheet, TOUCH_SIZE } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useAccessibility';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The band under the status bar: blue, or with `isPale` the colour of a card. */
export function TopBand({ isPale, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.band, isPale && styles.pale, { paddingTop: top + space.small }]}>
      {useIsFocused() && <StatusBar style={isPale ? 'auto' : 'light'} />}
      {children}
    </View>
  );
}

export function TitleBar({ title, isPale, isTab, onBack, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isBalanced = !useHasLargeText() && !isTab;
  const tone = isPale ? 'text' : 'white';

  return (
    <TopBand isPale={isPale}>
      <View style={[styles.row, isBalanced && styles.balanced]}>
        {!isTab && (
          <IconButton
            label="Back"
            icon="chevron-back"
            tone={tone}
            onPress={onBack ?? navigation.goBack}
          />
        )}
        <Text kind="title" tone={tone} isCentred style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </TopBand>
  );
}

const useStyles = themedSheet((colors) => ({
  band: {
    backgroundColor: colors.brand,
    paddingBottom: space.small,
    paddingHorizontal: space.tight,
  },
  pale: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.line },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_SIZE },
  balanced: { paddingRight: TOUCH_SIZE },
  title: { flex: 1 },
}));
