import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useColors } from '../../constants/theme';
import { messageOf } from '../../constants/wording';
import { useIsOffline } from '../../hooks/useSession';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

const OFFLINE = {
  icon: 'cloud-offline-outline',
  tone: 'warning',
  title: 'You are offline',
  advice: 'This is not saved on your phone. It will load when you are back online.',
};

function Failure({ query, gone }) {
  const isOffline = useIsOffline();
  const state = isOffline
    ? OFFLINE
    : { icon: 'alert-circle-outline', tone: 'bad', title: messageOf(query.error) };
  if (query.error.code === 'not_found') {
    return (
      <EmptyState isNews icon="help-outline" title={gone} advice="Reception can tell you more." />
    );
  }
  return (
    <EmptyState isNews {...state}>
      <Button kind="soft" icon="refresh" label="Try again" onPress={query.refetch} />
    </EmptyState>
  );
}

/**
 * Draws `children(data)` once a query has data, and until then its wait or its failure with a retry.
 * `gone` is what to say of a record that the server no longer has.
 */
export function Loaded({ query, gone = 'This is no longer available', isInline, children }) {
  const colors = useColors();
  if (query.data !== undefined && query.error?.code !== 'not_found') return children(query.data);
  if (!query.error)
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading"
        size="large"
        color={colors.bright}
        style={styles.wait}
      />
    );

  const failure = <Failure query={query} gone={gone} />;
  return isInline ? failure : <Page>{failure}</Page>;
}

const styles = StyleSheet.create({
  wait: { flexGrow: 1, padding: space.wide },
});
