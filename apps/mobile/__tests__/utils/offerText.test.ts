import { buildOffer } from '@dev/api/builders';

import { formatPackSize, formatPackSummary } from '@/utils/offerText';

test.each([
  [0.5, 'kg', '500\u00a0g'],
  [0.02835, 'kg', '28.35\u00a0g'],
  [1, 'kg', '1\u00a0kg'],
  [0.33, 'l', '330\u00a0ml'],
  [1.5, 'l', '1.5\u00a0l'],
  [6, 'piece', '6 pieces'],
])('formats a pack of %d %s', (unitSize, unit, expected) => {
  expect(formatPackSize(buildOffer({ unitSize, unit }))).toBe(expected);
});

test('summarises a single piece by its unit price alone', () => {
  expect(formatPackSummary(buildOffer({ unitSize: 1, unit: 'piece', unitPriceCents: 89 }))).toBe(
    '€\u00a00.89/piece',
  );
});
