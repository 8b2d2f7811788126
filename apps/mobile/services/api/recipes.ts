import { fetchItems } from './collections';
import type { SendRequest } from './transport';
import type { Recipe } from './types';

export function createRecipesApi(send: SendRequest) {
  return {
    fetchRecipes: () => fetchItems<Recipe>(send, { url: '/recipes' }),
    fetchFavouriteIds: async () => {
      const favourites = await fetchItems<{ recipeId: string }>(send, { url: '/me/favourites' });
      return favourites.map((favourite) => favourite.recipeId);
    },
    setFavourite: (recipeId: string, isFavourite: boolean) =>
      send({ method: isFavourite ? 'PUT' : 'DELETE', url: `/me/favourites/${recipeId}` }),
  };
}
