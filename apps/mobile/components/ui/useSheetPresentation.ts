import { createContext, useContext, useEffect, useId, useMemo, useState } from 'react';
import { Platform } from 'react-native';

import { useIsRouteFocused } from '@/hooks/useIsRouteFocused';
import { pushSheet, removeSheet, selectTopSheetId, useSheetStore } from '@/stores/sheetStore';
import { durations } from '@/theme/layout';

/** iOS sends no `onDismiss` for a modal that it never presented. */
const DISMISSAL_TIMEOUT_MS = 500;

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
  // Android destroys the modal of a covered screen, which would then block every other sheet and toast.
  const isRouteFocused = useIsRouteFocused();
  const isOpen = isRequested && parent.isOpen && isRouteFocused && !hasExited;
  if (hasExited && !isStacked) setHasExited(false);

  useEffect(() => {
    if (isOpen && topSheetId === parent.id) pushSheet(id, parent.id);
  }, [id, isOpen, parent.id, topSheetId]);

  useEffect(() => {
    if (isOpen || topSheetId !== id) return;
    // iOS dismisses a modal asynchronously, so there the sheet stays in the stack until `onDismiss`.
    const finishExit = () => (Platform.OS === 'ios' ? setHasExited(true) : removeSheet(id));
    const timer = setTimeout(finishExit, durations.medium);
    return () => clearTimeout(timer);
  }, [id, isOpen, topSheetId]);

  useEffect(() => {
    if (!hasExited) return;
    const timer = setTimeout(() => removeSheet(id), DISMISSAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasExited, id]);

  useEffect(() => () => removeSheet(id), [id]);

  const sheet = useMemo(() => ({ id, isOpen }), [id, isOpen]);
  return { sheet, isStacked, isVisible: !hasExited, onDismiss: () => removeSheet(id) };
}
