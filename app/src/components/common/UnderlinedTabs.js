import { View } from 'react-native';
import { space, themedSheet } from '../../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function UnderlinedTabs({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {Object.entries(options).map(([option, label]) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.tab, option === value && styles.chosen]}
        >
          <Text
            kind={option === value ? 'strong' : 'body'}
            tone={option === value ? 'bright' : 'muted'}
            isCentred
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedSheet((colors) => ({
  tabs: { flexDirection: 'row', backgroundColor: colors.card },
  tab: {
    flexGrow: 1,
    minWidth: '40%',
    paddingVertical: space.gap,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  chosen: { borderBottomColor: colors.bright },
}));
