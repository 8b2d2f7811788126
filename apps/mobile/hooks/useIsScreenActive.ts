import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** iOS reports `inactive` before `background`, and ignores brightness changes in the background. */
function isAppActive(): boolean {
  return AppState.currentState !== 'inactive' && AppState.currentState !== 'background';
}

/** True while this screen is the one that the shopper is looking at. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useSyncExternalStore(subscribeToAppState, isAppActive) && isFocused;
}
