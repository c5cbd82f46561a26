import { StyleSheet, Switch } from 'react-native';
import { useColors } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useAccessibility';
import { Icon } from './Icon';
import { RowCard } from './RowCard';

export function Toggle({ icon, label, detail, isOn, onChange, disabled }) {
  const colors = useColors();
  const control = (
    <Switch
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={12}
      trackColor={{ false: colors.outline, true: colors.brand }}
      thumbColor={colors.white}
      activeThumbColor={colors.white}
      style={styles.control}
    />
  );
  return (
    <RowCard
      lead={!useHasLargeText() && <Icon name={icon} />}
      title={label}
      detail={detail}
      trail={control}
    />
  );
}

const styles = StyleSheet.create({
  control: { height: 26 },
});
