import { createContext, useContext, useEffect } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface ScreenScroll {
  /** The part of the bottom safe area that neither a footer nor the tab bar covers. */
  bottomInset: number;
  setIsScrolled: (isScrolled: boolean) => void;
}

export const ScreenScrollContext = createContext<ScreenScroll>({ bottomInset: 0, setIsScrolled: () => {} });

export function isScrolledDown(event: NativeSyntheticEvent<NativeScrollEvent>): boolean {
  return event.nativeEvent.contentOffset.y > 0;
}

/** Connects a list to its `Screen`. The list adds `bottomInset` to its padding, and scrolls under the home bar. */
export function useScreenScroll() {
  const { bottomInset, setIsScrolled } = useContext(ScreenScrollContext);
  // A list that replaces this one starts at offset 0 and emits no scroll event.
  useEffect(() => () => setIsScrolled(false), [setIsScrolled]);
  return {
    bottomInset,
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => setIsScrolled(isScrolledDown(event)),
  };
}
