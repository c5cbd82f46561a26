import { useEffect } from 'react';
import { keepInSync } from '../session/keepInSync';
import { useAppState } from './useAppState';
import { useIsOffline, useSession } from './useSession';

/** Syncs on opening, on returning to the foreground and on reconnecting, and stays in sync meanwhile. */
export function useSync() {
  const session = useSession();
  const isOffline = useIsOffline();
  const isAble = useAppState() !== 'background' && !isOffline;

  useEffect(() => (isAble ? keepInSync(session) : undefined), [isAble, session]);
}
