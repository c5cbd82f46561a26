import { SECOND } from '@arnika/rules/time';

/** Marks a query as one that the encrypted cache keeps, for use with no signal. */
export const kept = (query) => ({
  staleTime: 30 * SECOND,
  ...query,
  gcTime: Infinity,
  meta: { isKept: true },
});

/** A query over one of the server's paged lists. */
export const paged = (queryKey, fetchPage) => ({
  queryKey,
  queryFn: ({ pageParam }) => fetchPage(pageParam),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  select: flattenPages,
});

export const fetchMore = (query) =>
  query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage();

function flattenPages({ pages }) {
  return pages.flatMap((page) => page.items);
}
