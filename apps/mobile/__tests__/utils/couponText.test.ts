import { buildCoupon } from '@dev/api/builders';

import { formatCouponConditions, formatCouponValue } from '@/utils/couponText';

test.each([
  [{ valueCents: 150 }, '€\u00a01.50 off'],
  [{ type: 'percent', valueCents: null, percent: 12.5 }, '12.5% off'],
])('formats the value of %j', (fields, expected) => {
  expect(formatCouponValue(buildCoupon(fields))).toBe(expected);
});

test.each([
  [{}, 'Once per shopper'],
  [{ maxUsesPerUser: 3, usesCount: 1 }, '2 of 3 uses left'],
  [{ minSpendCents: 4000 }, 'When you spend €\u00a040.00'],
  [{ minSpendCents: 4000, maxUsesPerUser: 2 }, 'When you spend €\u00a040.00 · 2 of 2 uses left'],
])('formats the conditions of %j', (fields, expected) => {
  expect(formatCouponConditions(buildCoupon(fields))).toBe(expected);
});
