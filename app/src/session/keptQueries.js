import { QueryClient } from '@tanstack/react-query';

export const entryNameOf = (queryKey) => queryKey.join('/');

/** A query client whose `kept` queries are drawn from the vault first, and saved to it as they change. */
export function createQueryClient(vault) {
  const lastStored = new WeakMap();

  async function restore(query) {
    const data = await vault.read(entryNameOf(query.queryKey));
    const isStillWanted =
      queryCache.get(query.queryHash) === query && query.state.data === undefined;
    if (data === undefined || !isStillWanted) return;
    lastStored.set(query, data);
    queryClient.setQueryData(query.queryKey, data, { updatedAt: 0 });
  }

  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        async persister(fetchFresh, context, query) {
          if (query.meta?.isKept && query.state.data === undefined) await restore(query);
          return fetchFresh(context);
        },
      },
      // By default a change made with no signal would be sent later, unasked.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  const queryCache = queryClient.getQueryCache();
  queryCache.subscribe(({ action, query }) => {
    const { data } = query.state;
    if (action?.type !== 'success' || !query.meta?.isKept || lastStored.get(query) === data) return;
    if (queryCache.get(query.queryHash) !== query) return;

    lastStored.set(query, data);
    const name = entryNameOf(query.queryKey);
    // No copy is better than an outdated one that passes for the latest. The next sync tries again.
    vault.write(name, data).catch(() => {
      lastStored.delete(query);
      vault.remove(name).catch(() => {});
    });
  });

  return queryClient;
}
