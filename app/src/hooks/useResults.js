import { useEffect } from 'react';
import { homeQuery } from '../services/home';
import { resultQuery, resultsQuery } from '../services/results';
import { sendReads } from '../session/syncResults';
import { withCurrentHistory } from '../utils/measurements';
import { useScreenQuery } from './useScreenQuery';
import { useSession, useSetting } from './useSession';

export const useResults = () => useScreenQuery(resultsQuery);

export function useResult(id) {
  const { data: summaries = [], isPending } = useResults();
  const select = (result) => withCurrentHistory(result, summaries);
  return useScreenQuery({ ...resultQuery(id, summaries), select, enabled: !isPending });
}

/** Returns a test of whether a result is new. One read here counts before the server has heard of it. */
export function useIsNew() {
  const unsentReads = useSetting('unsentReads');
  return ({ id, version, isRead }) => !isRead && unsentReads[id] !== version;
}

/** Marks a result read once it is on screen. */
export function useMarkRead({ id, version }) {
  const session = useSession();
  const isNew = useIsNew();
  const isUnread = useResults().data?.some(
    (result) => result.id === id && result.version === version && isNew(result),
  );

  useEffect(() => {
    if (!isUnread) return;
    const { settings, queryClient } = session;
    settings.set({ unsentReads: { ...settings.get().unsentReads, [id]: version } });
    queryClient.setQueryData(resultsQuery.queryKey, (all) =>
      all.map((result) => (result.id === id ? { ...result, isRead: true } : result)),
    );
    queryClient.setQueryData(
      homeQuery.queryKey,
      (home) => home && { ...home, newResults: Math.max(home.newResults - 1, 0) },
    );
    // With no signal, the next sync sends it.
    sendReads(session).catch(() => {});
  }, [isUnread, id, version, session]);
}
