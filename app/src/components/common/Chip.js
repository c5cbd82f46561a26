import { space, themedSheet, TOUCH_SIZE } from '../../constants/theme';
import { Icon } from './Icon';
import { Across } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, isOn, icon, endIcon, style, ...props }) {
  const styles = useStyles();
  const tone = isOn ? 'white' : 'text';

  return (
    <Touchable {...props} style={[styles.chip, isOn && styles.on, style]}>
      {icon && <Icon name={icon} size={16} />}
      <Text kind="caption" tone={tone}>
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} size={16} tone={tone} />}
    </Touchable>
  );
}

/** One of a few: `options` maps each value to its label. */
export function ChipChoice({ label, options, value, onChange }) {
  return (
    <Across wraps gap="small" role="radiogroup" aria-label={label}>
      {Object.entries(options).map(([option, optionLabel]) => (
        <Chip
          key={option}
          role="radio"
          aria-checked={option === value}
          label={optionLabel}
          isOn={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Across>
  );
}

const useStyles = themedSheet((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
    borderRadius: TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  on: { backgroundColor: colors.brand, borderColor: colors.brand },
}));
