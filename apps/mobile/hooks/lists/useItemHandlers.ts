import { useLayoutEffect, useMemo, useRef } from 'react';

import { t } from '@/i18n';
import type { ListItem, ShoppingList } from '@/services/api/types';
import { playSelectionHaptic } from '@/utils/haptics';

import { useDeleteItems } from './useDeleteItems';
import { useListActions } from './useListActions';

export interface ItemHandlers {
  onToggle: (itemId: string, pageY: number) => void;
  onEdit: (itemId: string) => void;
  onDelete: (itemId: string) => void;
}

/** The handlers of a list's rows. They keep their identity while the items change, so rows can be memoised. */
export function useItemHandlers(
  { id: listId, items }: ShoppingList,
  acceptTap: (item: ListItem, pageY: number) => boolean,
  openEditor: (item: ListItem) => void,
): ItemHandlers {
  const { changeItems } = useListActions();
  const deleteItems = useDeleteItems();
  const latestItems = useRef(items);
  useLayoutEffect(() => {
    latestItems.current = items;
  }, [items]);

  return useMemo(() => {
    const findItem = (itemId: string) => latestItems.current.find(({ id }) => id === itemId);
    return {
      onToggle: (itemId, pageY) => {
        const item = findItem(itemId);
        if (!item || !acceptTap(item, pageY)) return;
        changeItems(listId, [item], { ticked: !item.ticked });
        playSelectionHaptic();
      },
      onEdit: (itemId) => {
        const item = findItem(itemId);
        if (item) openEditor(item);
      },
      onDelete: (itemId) => {
        const item = findItem(itemId);
        if (item) deleteItems(listId, [item], t('lists.item.deleted', { name: item.text }));
      },
    };
  }, [listId, acceptTap, openEditor, changeItems, deleteItems]);
}
