import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../../constants/theme';
import { Icon } from './Icon';
import { Across } from './Layout';
import { Text } from './Text';

export function Badge({ label, icon, tone = 'accent' }) {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text kind="badge" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

export function Badges({ of }) {
  return (
    <Across wraps gap="small" style={styles.row}>
      {of.filter(Boolean).map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Across>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    borderRadius: radius.card,
    paddingHorizontal: 10,
    paddingVertical: space.tight,
    maxWidth: '100%',
  },
  row: { marginTop: space.tight },
});
