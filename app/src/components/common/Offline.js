import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { useIsOffline, useSessionState, useSetting } from '../../hooks/useSession';
import { onPhoneClock } from '../../utils/dates';
import { Notice } from './Notice';
import { Text } from './Text';

export function OfflineBanner() {
  const now = useNow();
  const syncedAt = useSetting('syncedAt');
  const isOffline = useIsOffline();
  const { status } = useSessionState();
  if (!isOffline && status !== 'pharmacy') return null;

  const state = isOffline ? 'Offline' : 'Not signed in';
  const message = syncedAt ? `${state} – data from ${onPhoneClock(syncedAt, now)}` : state;
  return (
    <Notice tone="warning" icon="cloud-offline-outline" message={message} style={styles.banner} />
  );
}

/** Says why the buttons beside it are disabled. */
export function OfflineReason({ action }) {
  return (
    useIsOffline() && (
      <Text kind="secondary" isCentred>{`You need a connection to ${action}.`}</Text>
    )
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0, paddingVertical: space.small, paddingHorizontal: space.edge },
});
