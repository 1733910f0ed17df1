import { useContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { IsTabActiveContext } from './TabPanel';
import { useIsScreenFocused } from './useIsScreenFocused';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether the component's tab is active, its screen is on top and the app is in the foreground. */
export function useIsInView(): boolean {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isTabActive = useContext(IsTabActiveContext);
  return useIsScreenFocused() && isTabActive && appState !== 'background';
}
