import { addToHistory } from '@/utils/itemHistory';

import { createPersonalStore } from './persistedStore';

interface ListUsage {
  /** The list that the shopper last opened or added to. */
  recentListId: string | null;
  /** The names that the shopper has added, most recent first. They outlive the items. */
  itemHistory: string[];
}

export const useListUsageStore = createPersonalStore<ListUsage>('listUsage', {
  recentListId: null,
  itemHistory: [],
});

export function setRecentList(recentListId: string): void {
  useListUsageStore.setState({ recentListId });
}

export function recordItemTexts(texts: string[]): void {
  useListUsageStore.setState(({ itemHistory }) => ({ itemHistory: addToHistory(itemHistory, texts) }));
}
