import type { NewItem } from '@/services/sync/listActions';
import { recordItemTexts, setRecentList } from '@/stores/listUsageStore';
import { showToast } from '@/stores/toastStore';
import { playErrorHaptic, playSelectionHaptic } from '@/utils/haptics';
import { getCapacityError, type TargetList } from '@/utils/listItems';

import { useListActions } from './useListActions';

/**
 * Returns a function that adds all of `items` to `list` and returns the list's id. If they do not
 * fit, it adds none, tells the shopper and returns null.
 */
export function useAddItems(): (list: TargetList, items: NewItem[]) => string | null {
  const { addItems, createList } = useListActions();
  return (list, items) => {
    const capacityError = getCapacityError(list, items.length);
    if (capacityError) {
      playErrorHaptic();
      showToast({ message: capacityError });
      return null;
    }
    const listId = list.id ?? createList(list.name);
    if (!addItems(listId, items)) return null;
    playSelectionHaptic();
    setRecentList(listId);
    recordItemTexts(items.map((item) => item.text));
    return listId;
  };
}
