import { getById, type Routes } from '../routing';

export const recipeRoutes: Routes = {
  'GET /recipes': ({ data }) => ({ items: data.recipes }),
  'GET /me/favourites': ({ data }) => ({ items: data.favouriteRecipeIds.map((recipeId) => ({ recipeId })) }),
  'PUT /me/favourites/:id': ({ data, params }) => {
    data.favouriteRecipeIds = [...new Set([...data.favouriteRecipeIds, getById(data.recipes, params.id).id])];
  },
  'DELETE /me/favourites/:id': ({ data, params }) => {
    data.favouriteRecipeIds = data.favouriteRecipeIds.filter((recipeId) => recipeId !== params.id);
  },
};
