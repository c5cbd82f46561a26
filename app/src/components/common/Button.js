import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, space, useColors } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useAccessibility';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  main: { ground: 'brand', tone: 'white' },
  soft: { ground: 'accentTint', tone: 'accent' },
  plain: { tone: 'accent' },
  danger: { ground: 'badTint', tone: 'bad' },
  disabled: { ground: 'mutedTint', tone: 'muted' },
};

export function Button({ label, icon, kind = 'main', isBusy = false, disabled, grows, ...props }) {
  const colors = useColors();
  const hasRoom = !useHasLargeText();
  const { ground, tone } = KINDS[disabled ? 'disabled' : kind];

  return (
    <Touchable
      aria-label={label}
      {...props}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, { backgroundColor: colors[ground] }, grows && styles.grows]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!isBusy && icon && hasRoom && <Icon name={icon} size={20} tone={tone} />}
      <Text kind="strong" tone={tone} isCentred>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  button: {
    maxWidth: '100%',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingHorizontal: space.gap,
    paddingVertical: space.small,
    borderRadius: radius.control,
  },
});
