import { useMemo, useState } from 'react';

import { useMatchIndex } from '@/hooks/matching/useMatchIndex';
import type { Recipe } from '@/services/api/types';
import { rankRecipesByOffers, searchRecipes, type RankedRecipe } from '@/utils/recipeSearch';

import { useFavouriteIds } from './useFavourites';

export interface RecipeFilter {
  query: string;
  occasion: Recipe['occasion'] | 'all';
  isFavouritesOnly: boolean;
}

export const NO_RECIPE_FILTER: RecipeFilter = { query: '', occasion: 'all', isFavouritesOnly: false };

export interface RecipeSearch {
  filter: RecipeFilter;
  updateFilter: (changes: Partial<RecipeFilter>) => void;
  results: Recipe[];
  /** The results that use current offers, best first. */
  rankedResults: RankedRecipe[];
}

export function useRecipeSearch(recipes: Recipe[] | undefined): RecipeSearch {
  const [filter, setFilter] = useState(NO_RECIPE_FILTER);
  const favouriteIds = useFavouriteIds();
  const index = useMatchIndex();

  const results = useMemo(
    () =>
      searchRecipes(recipes ?? [], filter.query)
        .filter(({ occasion }) => filter.occasion === 'all' || filter.occasion === occasion)
        .filter(({ id }) => !filter.isFavouritesOnly || favouriteIds.has(id)),
    [recipes, filter, favouriteIds],
  );
  const rankedResults = useMemo(() => rankRecipesByOffers(index, results), [index, results]);

  return { filter, updateFilter: (changes) => setFilter({ ...filter, ...changes }), results, rankedResults };
}
