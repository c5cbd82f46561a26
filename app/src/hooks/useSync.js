import { SECOND } from '@arnika/rules/time';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { homeQuery } from '../services/home';
import { sync } from '../session/sync';
import { useAppState } from './useAppState';
import { useIsOffline, useSession } from './useSession';

const NEWS_INTERVAL = 8 * SECOND;

/** Syncs on opening, on returning to the foreground, on reconnecting, and when the server has news. */
export function useSync() {
  const session = useSession();
  const isOffline = useIsOffline();
  const isAble = useAppState() !== 'background' && !isOffline;

  useQuery({ ...homeQuery, refetchInterval: isAble && NEWS_INTERVAL, notifyOnChangeProps: [] });

  useEffect(() => {
    if (!isAble) return undefined;
    const { queryClient, connection } = session;

    function refresh() {
      sync(session).catch(() => {});
      queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
    }
    // A weak signal would otherwise take a request's whole timeout to show as offline.
    connection.probe();
    refresh();

    let latestSeen;
    return queryClient.getQueryCache().subscribe(({ action, query }) => {
      if (action?.type !== 'success' || action.manual || query.queryKey[0] !== 'home') return;
      const { latestNotificationId } = query.state.data;
      if (latestSeen !== undefined && latestSeen !== latestNotificationId) refresh();
      latestSeen = latestNotificationId;
    });
  }, [isAble, session]);
}
