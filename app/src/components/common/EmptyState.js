import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAccessibility';
import { Disc } from './Disc';
import { Down } from './Layout';
import { Text } from './Text';

export function EmptyState({ icon, tone, title, advice, isNews, children }) {
  useAnnouncement(isNews && title);
  return (
    <Down gap="edge" style={styles.state}>
      <Down gap="small" style={styles.words} role={isNews ? 'alert' : undefined}>
        <Disc icon={icon} tone={tone} size={64} />
        <Text kind="section" isCentred>
          {title}
        </Text>
        {advice && (
          <Text tone="muted" isCentred>
            {advice}
          </Text>
        )}
      </Down>
      {children}
    </Down>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: space.wide },
  words: { alignItems: 'center' },
});
