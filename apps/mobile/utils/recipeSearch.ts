import type { Recipe } from '@/services/api/types';

import { findMatch, type MatchIndex } from './matching';
import { normalizeText } from './text';
import { createQueryPredicate } from './textSearch';

export interface RankedRecipe {
  recipe: Recipe;
  offerCount: number;
}

/** Returns the recipes whose title and ingredients together contain every word of `query`. */
export function searchRecipes(recipes: Recipe[], query: string): Recipe[] {
  const isMatch = createQueryPredicate(query);
  return recipes.filter(({ title, ingredients }) =>
    isMatch(normalizeText([title, ...ingredients.map(({ name }) => name)].join(' '))),
  );
}

/** Ranks the recipes that use a current offer by how many they use; ties go to the shorter recipe. */
export function rankRecipesByOffers(index: MatchIndex, recipes: Recipe[]): RankedRecipe[] {
  return recipes
    .map((recipe) => {
      const offers = recipe.ingredients.flatMap(({ name }) => findMatch(index, { text: name }).offer ?? []);
      return { recipe, offerCount: new Set(offers).size };
    })
    .filter(({ offerCount }) => offerCount > 0)
    .sort((a, b) => b.offerCount - a.offerCount || a.recipe.ingredients.length - b.recipe.ingredients.length);
}
