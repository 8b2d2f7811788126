import { buildRecipeItems, formatScaledQuantity } from '@/utils/recipeScaling';

const buildIngredient = (name, amount = null, unit = null) => ({ name, amount, unit });

describe('formatScaledQuantity', () => {
  test.each([
    ['doubles an amount', 200, 'g', 2, '400 g'],
    ['scales 24 servings to 23', 2400, 'g', 23 / 24, '2,300 g'],
    ['returns to the published amount at 24 servings', 2400, 'g', 24 / 24, '2,400 g'],
    ['converts kg to g before rounding', 0.25, 'kg', 0.5, '125 g'],
    ['converts l to ml before rounding', 1, 'l', 0.25, '250 ml'],
    ['rounds to 1 decimal', 1, null, 4 / 3, '1.3'],
    ['rounds a half up', 1.15, 'tsp', 3, '3.5 tsp'],
    ['never shows 0', 0.25, 'tsp', 1 / 8, '0.1 tsp'],
    ['does not round the published amount', 0.25, 'tsp', 1, '0.25 tsp'],
    ['uses the singular unit for 1', 2, 'cloves', 0.5, '1 clove'],
    ['uses the plural unit above 1', 1, 'pinch', 2, '2 pinches'],
    ['returns null without an amount', null, null, 2, null],
  ])('%s', (_title, amount, unit, factor, expected) => {
    expect(formatScaledQuantity([buildIngredient('flour', amount, unit)], factor)).toBe(expected);
  });
});

describe('buildRecipeItems', () => {
  test.each([
    ['the same unit', [20, 'g'], '70 g'],
    ['a convertible unit', [0.2, 'kg'], '250 g'],
    ['an unrelated unit', [1, 'tbsp'], '50 g + 1 tbsp'],
    ['no amount', [null, null], '50 g'],
  ])('merges a second row with %s', (_title, [amount, unit], expected) => {
    const ingredients = [buildIngredient('butter', 50, 'g'), buildIngredient(' Butter', amount, unit)];

    expect(buildRecipeItems({ servings: 2, ingredients }, 2)).toEqual([
      { text: 'butter', quantity: expected },
    ]);
  });

  test('scales to the chosen servings', () => {
    const ingredients = [buildIngredient('pasta', 200, 'g'), buildIngredient('basil')];

    expect(buildRecipeItems({ servings: 2, ingredients }, 4)).toEqual([
      { text: 'pasta', quantity: '400 g' },
      { text: 'basil', quantity: null },
    ]);
  });
});
