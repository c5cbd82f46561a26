import { StyleSheet } from 'react-native';
import { radius, space, useColors } from '../../constants/theme';
import { messageOf } from '../../constants/wording';
import { useAnnouncement, useHasLargeText } from '../../hooks/useAccessibility';
import { Icon } from './Icon';
import { Across, Down } from './Layout';
import { Text } from './Text';

const ICONS = {
  accent: 'information-circle-outline',
  muted: 'information-circle-outline',
  good: 'checkmark-circle',
  warning: 'alert-circle-outline',
  bad: 'alert-circle',
};

/** A tinted message. One that `isNews` is also spoken. */
export function Notice({ tone = 'accent', icon, title, message, isNews, style, children }) {
  const colors = useColors();
  useAnnouncement(isNews && (title ?? message));

  return (
    <Down
      gap="small"
      role={isNews ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Across gap="small">
        {!useHasLargeText() && <Icon name={icon ?? ICONS[tone]} size={20} tone={tone} />}
        <Down fills>
          {title && (
            <Text kind="strong" tone={tone}>
              {title}
            </Text>
          )}
          {message && (
            <Text kind="secondary" tone={tone}>
              {message}
            </Text>
          )}
        </Down>
      </Across>
      {children}
    </Down>
  );
}

export const FailureNotice = ({ error }) =>
  error && <Notice isNews tone="bad" message={messageOf(error)} />;

const styles = StyleSheet.create({
  notice: { padding: space.gap, borderRadius: radius.control },
});
