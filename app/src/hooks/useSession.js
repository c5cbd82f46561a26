import { use } from 'react';
import { useStore } from 'zustand';
import { SessionContext } from '../session/SessionContext';

export const useSession = () => use(SessionContext);

export const useDevice = () => useSession().device;

export const useSessionState = () => useStore(useSession().store);

export const useSetting = (name) => useStore(useSession().settings.store, (all) => all[name]);

export const useIsOffline = () =>
  useStore(useSession().connection.store, ({ isOffline }) => isOffline);
