import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToFocus = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);
const isForeground = (): boolean => focusManager.isFocused();

/** `monitorConnection` synchronises React Query's focus with the app's state. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, isForeground);
}
