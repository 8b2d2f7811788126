import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useStream } from '@/hooks/sync/useStream';
import { hasErrorStatus } from '@/services/api/errors';
import { cacheItem, refetchCachedList, uncacheList } from '@/services/cache/listCache';
import type { StreamSubscription } from '@/services/realtime/stream';
import type { ListView } from '@/services/sync/listOverlay';

/** Keeps `list` current with the other members' edits. A list that the shopper has lost leaves `useLists`. */
export function useListStream(list: ListView): void {
  const { api, queryClient } = useServices();
  const listId = list.id;
  const subscription = useMemo(
    (): StreamSubscription => ({
      onItem: (item) => cacheItem(queryClient, listId, item),
      refetch: () =>
        refetchCachedList(api, queryClient, listId).catch((error: unknown) => {
          // After any other failure the cached copy stays until the next poll or connection.
          if (hasErrorStatus(error, 404)) uncacheList(queryClient, listId);
        }),
    }),
    [api, queryClient, listId],
  );
  useStream(list.isUnsent ? null : `/lists/${listId}/stream`, subscription);
}
