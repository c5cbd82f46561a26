import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** "inactive" is the app under the switcher or a system prompt; "background" is the app left. */
export const useAppState = () => useSyncExternalStore(subscribe, () => AppState.currentState);

export const useIsInFront = () => !['inactive', 'background'].includes(useAppState());
