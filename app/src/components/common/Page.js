import { useState } from 'react';
import { FlatList, RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { GENERAL_FAILURE } from '../../constants/wording';
import { useIsOffline } from '../../hooks/useSession';
import { fetchMore } from '../../services/queries';
import { Button } from './Button';
import { Down } from './Layout';
import { Notice } from './Notice';
import { Text } from './Text';

/** Pull to refresh, and a notice for when what is on screen could not be refreshed. */
function useRefreshing(queries) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOffline = useIsOffline();

  async function refresh() {
    setIsRefreshing(true);
    await Promise.all(queries.map((query) => query.refetch()));
    setIsRefreshing(false);
  }

  const hasFailed = !isOffline && queries.some((query) => query.error && query.data !== undefined);
  return {
    notice: hasFailed && (
      <Notice
        isNews
        tone="warning"
        title={GENERAL_FAILURE}
        message="What you see may be out of date."
      >
        <Button kind="plain" label="Try again" isBusy={isRefreshing} onPress={refresh} />
      </Notice>
    ),
    scrolling: {
      contentContainerStyle: styles.content,
      keyboardShouldPersistTaps: 'handled',
      // Lets a keyboard scroll a page that has nothing to focus.
      tabIndex: 0,
      refreshControl:
        queries.length > 0 ? (
          <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />
        ) : undefined,
    },
  };
}

/** A screen's scrolling body. `queries` are those that it shows. */
export function Page({ queries = [], children }) {
  const { notice, scrolling } = useRefreshing(queries);
  return (
    <ScrollView {...scrolling}>
      {notice}
      {children}
    </ScrollView>
  );
}

// A virtualised list cannot measure a flex gap.
const Gap = () => <Down style={styles.above} />;

/** A `Page` for a long list. A row that is a string is a heading. */
export function ListPage({ queries, rows, renderRow, header, footer, empty, onEndReached }) {
  const { notice, scrolling } = useRefreshing(queries);

  return (
    <FlatList
      {...scrolling}
      contentContainerStyle={styles.list}
      ItemSeparatorComponent={Gap}
      ListHeaderComponentStyle={styles.above}
      ListFooterComponentStyle={styles.below}
      data={rows}
      keyExtractor={(row) => row.id ?? row}
      renderItem={({ item }) =>
        item.id ? (
          renderRow(item)
        ) : (
          <Text kind="caption" role="heading" aria-level={2}>
            {item}
          </Text>
        )
      }
      ListHeaderComponent={
        notice || header ? (
          <Down gap="gap">
            {notice}
            {header}
          </Down>
        ) : null
      }
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      onEndReached={onEndReached ?? (() => fetchMore(queries[0]))}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={5}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.edge, gap: space.gap },
  list: { padding: space.edge },
  above: { paddingBottom: space.gap },
  below: { paddingTop: space.gap },
});
