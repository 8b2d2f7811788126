import { buildOffer, buildRecipe } from '@dev/api/builders';

import { buildCouponIndex, buildOfferIndex } from '@/utils/matching';
import { rankRecipesByOffers, searchRecipes } from '@/utils/recipeSearch';

const buildDish = (title, names) =>
  buildRecipe({ title, ingredients: names.map((name) => ({ name, amount: null, unit: null })) });
const salad = buildDish('Garden salad', ['Tomatoes', 'Lettuce', 'Tomatoes']);
const pasta = buildDish('Baked pasta', ['Pasta', 'Tomatoes', 'Gouda']);
const crepes = buildDish('Crêpes', ['Flour', 'Eggs']);
const recipes = [salad, pasta, crepes];

test.each([
  ['', recipes],
  ['CREPE', [crepes]],
  ['tomato', [salad, pasta]],
  ['gouda baked', [pasta]],
  ['tofu', []],
])('searchRecipes searches titles and ingredients for "%s"', (query, expected) => {
  expect(searchRecipes(recipes, query)).toEqual(expected);
});

test('rankRecipesByOffers orders by distinct ingredients on offer', () => {
  const offers = ['tomatoes', 'gouda'].map((keyword) => buildOffer({ keywords: [keyword] }));
  const index = { offers: buildOfferIndex(offers), coupons: buildCouponIndex([]) };

  expect(rankRecipesByOffers(index, recipes)).toEqual([
    { recipe: pasta, offerCount: 2 },
    { recipe: salad, offerCount: 1 },
  ]);
});
