import { createContext, useContext, useEffect, useId, useMemo, useState } from 'react';

import { pushSheet, removeSheet, selectTopSheetId, useSheetStore } from '@/stores/sheetStore';
import { durations } from '@/theme/layout';

/** iOS dismisses a modal asynchronously, and rejects a new one until it has finished. */
const NATIVE_DISMISSAL_MS = 50;

/** The sheet that encloses a component; `id` is null outside any sheet. */
export const EnclosingSheetContext = createContext<{ id: string | null; isOpen: boolean }>({
  id: null,
  isOpen: true,
});

/**
 * Orders the native modals of all sheets, because iOS presents one modal per parent. A nested sheet
 * opens above its parent and closes before it. A sibling waits until the open sheet has gone.
 */
export function useSheetPresentation(isRequested: boolean) {
  const id = useId();
  const parent = useContext(EnclosingSheetContext);
  const topSheetId = useSheetStore(selectTopSheetId);
  const isStacked = useSheetStore((state) => state.sheetIds.includes(id));
  const [hasExited, setHasExited] = useState(false);
  const isOpen = isRequested && parent.isOpen;
  if (hasExited && (isOpen || !isStacked)) setHasExited(false);

  useEffect(() => {
    if (isOpen && topSheetId === parent.id) pushSheet(id, parent.id);
  }, [id, isOpen, parent.id, topSheetId]);

  useEffect(() => {
    if (isOpen || topSheetId !== id) return;
    const exitTimer = setTimeout(() => setHasExited(true), durations.medium);
    const removalTimer = setTimeout(() => removeSheet(id), durations.medium + NATIVE_DISMISSAL_MS);
    return () => {
      clearTimeout(exitTimer);
      clearTimeout(removalTimer);
    };
  }, [id, isOpen, topSheetId]);

  useEffect(() => () => removeSheet(id), [id]);

  const sheet = useMemo(() => ({ id, isOpen }), [id, isOpen]);
  return { sheet, isPresented: isStacked && !hasExited };
}
