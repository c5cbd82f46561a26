import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useAccessibility';
import { Icon } from './Icon';
import { Text } from './Text';

/** A tinted circle around an icon or initials. It is decoration, so large text takes its room. */
export function Disc({ icon, initials, tone = 'accent', size = 44 }) {
  const colors = useColors();
  if (useHasLargeText()) return null;

  const backgroundColor = colors[`${tone}Tint`] ?? colors.brand;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {icon ? (
        <Icon name={icon} size={size / 2} tone={tone} />
      ) : (
        <Text kind="strong" tone={tone}>
          {initials}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
