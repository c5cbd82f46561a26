import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';
import { radius, space, themedSheet, useColors } from '../../constants/theme';
import { Down } from './Layout';
import { Text } from './Text';

/** The system's picker. `options` are texts; `placeholder` stands for none of them. */
export function Select({ label, placeholder, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <Down gap="tight" style={style}>
      <Text kind="secondary" aria-hidden>
        {label}
      </Text>
      <View style={styles.box}>
        <Picker
          accessibilityLabel={label}
          selectedValue={value ?? ''}
          onValueChange={(chosen) => onChange(chosen || undefined)}
          dropdownIconColor={useColors().muted}
          style={styles.picker}
          itemStyle={styles.item}
        >
          <Picker.Item label={placeholder} value="" />
          {options.map((option) => (
            <Picker.Item key={option} label={option} value={option} />
          ))}
        </Picker>
      </View>
    </Down>
  );
}

const useStyles = themedSheet((colors) => ({
  box: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    paddingHorizontal: space.small,
  },
  picker: {
    minHeight: 46,
    borderWidth: 0,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.card,
  },
  item: { height: 140, fontSize: 16, color: colors.text },
}));
