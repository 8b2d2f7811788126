import { useCallback, useEffect, useRef, useState } from 'react';

import type { ListItem } from '@/services/api/types';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE = 16;
const REGROUP_DELAY_MS = 700;

const NO_PINNED_GROUPS: ReadonlyMap<string, boolean> = new Map();

/**
 * Keeps a tap from reaching a row that the shopper did not aim at. A toggled item stays in its group
 * until the taps pause, and the second tap of a double tap is ignored, even if the layout has moved.
 */
export function useTickGuard() {
  /** Item id to the `ticked` value that decides its group until the delay ends. */
  const [pinnedGroups, setPinnedGroups] = useState(NO_PINNED_GROUPS);
  const lastTap = useRef<{ itemId: string; time: number; pageY: number }>(null);

  useEffect(() => {
    if (pinnedGroups.size === 0) return;
    const timer = setTimeout(() => setPinnedGroups(NO_PINNED_GROUPS), REGROUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [pinnedGroups]);

  /** Returns false for a tap to ignore. `pageY` is 0 for a keyboard or screen-reader activation. */
  const acceptTap = useCallback(({ id, ticked }: ListItem, pageY: number): boolean => {
    const previous = lastTap.current;
    const time = performance.now();
    if (previous && time - previous.time < DOUBLE_TAP_INTERVAL_MS) {
      const isSamePosition = pageY > 0 && Math.abs(pageY - previous.pageY) < DOUBLE_TAP_DISTANCE;
      if (previous.itemId === id || isSamePosition) return false;
    }
    lastTap.current = { itemId: id, time, pageY };
    setPinnedGroups((groups) => new Map(groups).set(id, groups.get(id) ?? ticked));
    return true;
  }, []);

  return { pinnedGroups, acceptTap };
}
