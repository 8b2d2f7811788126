import { getPackCount, parseItemInput } from '@/utils/quantity';

describe('parseItemInput', () => {
  test.each([
    ['milk 0,5 l', 'milk', '0,5 l'],
    ['milk 1/2 l', 'milk', '1/2 l'],
    ['milk 1 1/2 l', 'milk', '1 1/2 l'],
    ['cream ½ l', 'cream', '½ l'],
    ['2 x eggs', 'eggs', '2'],
    ['2x eggs', 'eggs', '2'],
    ['eggs x2', 'eggs', '2'],
    ['eggs, 6', 'eggs', '6'],
    ['3 lemons', 'lemons', '3'],
    ['  pasta   500g ', 'pasta', '500g'],
    ['500 g of pasta', 'pasta', '500 g'],
    ['water 6 x 1.5 l', 'water', '6 x 1.5 l'],
    ['2 tins chickpeas', 'chickpeas', '2 tins'],
    ['7up 2 bottles', '7up', '2 bottles'],
  ])('splits "%s" into %s and %s', (input, text, quantity) => {
    expect(parseItemInput(input)).toEqual({ text, quantity });
  });

  test.each(['7up', 'vitamin B12', 'milk 3.5%', 'flour 405', '00 flour', '500 g', '12'])(
    'leaves "%s" unchanged',
    (input) => {
      expect(parseItemInput(input)).toEqual({ text: input, quantity: null });
    },
  );
});

test.each([
  ['3', 3],
  ['2x', 2],
  ['500 g', 1],
  ['1.5', 1],
  ['0', 1],
  [null, 1],
])('getPackCount reads %s as %i', (quantity, expected) => {
  expect(getPackCount(quantity)).toBe(expected);
});
