import { useState } from 'react';

import { useListActions } from '@/hooks/lists/useListActions';
import { useLists } from '@/hooks/lists/useLists';
import { useMatchIndex } from '@/hooks/matching/useMatchIndex';
import type { ListItem, Receipt } from '@/services/api/types';
import { findBoughtItems } from '@/utils/matching';

export interface BoughtItems {
  listName: string;
  count: number;
  /** The list's open items that the receipt does not cover. */
  remainingItems: ListItem[];
  isTicked: boolean;
  tickItems: () => void;
  untickItems: () => void;
}

/** The items that `receipt` covers on the list where it covers the most, or undefined if it covers none. */
export function useBoughtItems(receipt: Receipt | undefined): BoughtItems | undefined {
  const lists = useLists().data ?? [];
  const index = useMatchIndex();
  const { changeItems } = useListActions();
  // Ticked items no longer match, so Undo needs their ids.
  const [tick, setTick] = useState<{ receiptId: string; listId: string; itemIds: string[] } | null>(null);
  if (!receipt) return undefined;

  const currentTick = tick?.receiptId === receipt.id ? tick : null;
  const [match] = lists
    .filter((list) => !currentTick || list.id === currentTick.listId)
    .map((list) => ({
      list,
      items: currentTick
        ? list.items.filter((item) => currentTick.itemIds.includes(item.id))
        : findBoughtItems(index, list.items, receipt.lines),
    }))
    .sort((a, b) => b.items.length - a.items.length);
  if (!match || match.items.length === 0) return undefined;

  const { list, items } = match;
  return {
    listName: list.name,
    count: items.length,
    remainingItems: list.items.filter((item) => !item.ticked && !items.includes(item)),
    isTicked: currentTick !== null,
    tickItems: () => {
      changeItems(list.id, items, { ticked: true });
      setTick({ receiptId: receipt.id, listId: list.id, itemIds: items.map((item) => item.id) });
    },
    untickItems: () => {
      changeItems(list.id, items, { ticked: false });
      setTick(null);
    },
  };
}
