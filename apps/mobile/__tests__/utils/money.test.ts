import { formatMoney } from '@/utils/money';

test.each([
  [0, '€\u00a00.00'],
  [5, '€\u00a00.05'],
  [2340, '€\u00a023.40'],
  [123450, '€\u00a01,234.50'],
  [-25, '−€\u00a00.25'],
])('formatMoney formats %i cents as %s', (cents, expected) => {
  expect(formatMoney(cents)).toBe(expected);
});
