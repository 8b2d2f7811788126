import type { QueryClient } from '@tanstack/react-query';

import type { Api } from '@/services/api';
import type { ListItem, ShoppingList } from '@/services/api/types';

import { updateCachedData } from './queryClient';
import { queryKeys } from './queryKeys';

// Snapshots, write responses and socket events arrive in any order, and revisions decide which is newer.
// A cached list has the revision of its latest snapshot, plus every item that is newer, deleted ones included.

function mergeItem(list: ShoppingList, item: ListItem): ShoppingList {
  const cachedItem = list.items.find(({ id }) => id === item.id);
  if (item.revision <= Math.max(list.revision, cachedItem?.revision ?? 0)) return list;
  const items = cachedItem
    ? list.items.map((other) => (other === cachedItem ? item : other))
    : [...list.items, item];
  return { ...list, items, updatedAt: item.updatedAt };
}

function mergeSnapshot(cachedLists: ShoppingList[] | undefined, snapshot: ShoppingList): ShoppingList {
  const cachedList = cachedLists?.find(({ id }) => id === snapshot.id);
  if (!cachedList) return snapshot;
  if (snapshot.revision < cachedList.revision) return cachedList;
  return cachedList.items.filter((item) => item.revision > snapshot.revision).reduce(mergeItem, snapshot);
}

function updateCachedList(
  queryClient: QueryClient,
  listId: string,
  update: (list: ShoppingList) => ShoppingList,
): void {
  queryClient.setQueryData<ShoppingList[]>(queryKeys.lists, (lists) =>
    lists?.map((list) => (list.id === listId ? update(list) : list)),
  );
}

export async function fetchMergedLists(api: Api, queryClient: QueryClient): Promise<ShoppingList[]> {
  const snapshots = await api.fetchLists();
  const cachedLists = queryClient.getQueryData<ShoppingList[]>(queryKeys.lists);
  return snapshots.map((snapshot) => mergeSnapshot(cachedLists, snapshot));
}

/** Does not bring back a list that was removed from the cache while the request was in flight. */
export async function refetchCachedList(api: Api, queryClient: QueryClient, listId: string): Promise<void> {
  const snapshot = await api.fetchList(listId);
  updateCachedList(queryClient, listId, (list) => mergeSnapshot([list], snapshot));
}

export function cacheItem(queryClient: QueryClient, listId: string, item: ListItem): void {
  updateCachedList(queryClient, listId, (list) => mergeItem(list, item));
}

export function cacheList(queryClient: QueryClient, snapshot: ShoppingList): void {
  updateCachedData<ShoppingList[]>(queryClient, queryKeys.lists, (lists = []) => [
    ...lists.filter(({ id }) => id !== snapshot.id),
    mergeSnapshot(lists, snapshot),
  ]);
}

export function uncacheList(queryClient: QueryClient, listId: string): void {
  updateCachedData<ShoppingList[]>(queryClient, queryKeys.lists, (lists) =>
    lists?.filter(({ id }) => id !== listId),
  );
}
