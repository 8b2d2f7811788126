import memoizeOne from 'memoize-one';

import { useServices } from '@/contexts/ServicesContext';
import { useResource, type Resource } from '@/hooks/resource';
import type { ShoppingList } from '@/services/api/types';
import { fetchMergedLists } from '@/services/cache/listCache';
import { queryKeys } from '@/services/cache/queryKeys';
import { applyListWrites, type ListView } from '@/services/sync/listOverlay';
import { useSessionStore } from '@/stores/sessionStore';
import { useWriteQueueStore } from '@/stores/writeQueueStore';

const NO_LISTS: ShoppingList[] = [];

// Memoised outside React, so that a tap costs one pass however many components show a list.
const createListViews = memoizeOne(applyListWrites);

/** Every list of the shopper with its items, queued edits included. */
export function useLists(): Resource<ListView[]> {
  const { api, queryClient } = useServices();
  const userId = useSessionStore((state) => state.userId);
  const writes = useWriteQueueStore((state) => state.writes);
  const lists = useResource({
    queryKey: queryKeys.lists,
    queryFn: () => fetchMergedLists(api, queryClient),
    // Other members edit these at any time.
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
  });
  // A list that is created before the first fetch has succeeded must show too.
  const serverLists = lists.data ?? (writes.some(({ kind }) => kind === 'createList') ? NO_LISTS : undefined);
  return { ...lists, data: serverLists && userId ? createListViews(serverLists, writes, userId) : undefined };
}
