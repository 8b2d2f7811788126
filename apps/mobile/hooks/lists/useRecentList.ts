import type { ListView } from '@/services/sync/listOverlay';
import { useListUsageStore } from '@/stores/listUsageStore';

import { useLists } from './useLists';

/** The list that the shopper last used on this phone, or else the one that changed last. */
export function useRecentList(): ListView | undefined {
  const lists = useLists().data ?? [];
  const recentListId = useListUsageStore((state) => state.recentListId);
  return (
    lists.find(({ id }) => id === recentListId) ??
    [...lists].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))[0]
  );
}
