import { useCallback, useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useResource } from '@/hooks/resource';
import { useQueuedWrites } from '@/hooks/sync/useQueuedWrites';
import type { Recipe } from '@/services/api/types';
import { queryKeys } from '@/services/cache/queryKeys';

/** The ids of the shopper's favourite recipes, queued changes included. */
export function useFavouriteIds(): ReadonlySet<string> {
  const { api } = useServices();
  const serverIds = useResource({ queryKey: queryKeys.favourites, queryFn: api.fetchFavouriteIds }).data;
  const writes = useQueuedWrites('setFavourite');
  return useMemo(() => {
    const recipeIds = new Set(serverIds);
    for (const { recipeId, isFavourite } of writes) {
      if (isFavourite) recipeIds.add(recipeId);
      else recipeIds.delete(recipeId);
    }
    return recipeIds;
  }, [serverIds, writes]);
}

export function useSetFavourite(): (recipe: Recipe, isFavourite: boolean) => void {
  const { writeQueue } = useServices();
  return useCallback(
    ({ id, title }, isFavourite) =>
      void writeQueue.enqueue([{ kind: 'setFavourite', recipeId: id, title, isFavourite }]),
    [writeQueue],
  );
}
