import { useServices } from '@/contexts/ServicesContext';
import { useResource, type Resource } from '@/hooks/resource';
import type { Recipe } from '@/services/api/types';
import { queryKeys } from '@/services/cache/queryKeys';

export function useRecipes(): Resource<Recipe[]> {
  const { api } = useServices();
  return useResource({ queryKey: queryKeys.recipes, queryFn: api.fetchRecipes });
}
