import { buildOffer } from '@dev/api/builders';

import { findBestDiscountIds, findBestValueIds, selectComparedOffers } from '@/utils/offerComparison';

const buildPack = (id, offerPriceCents, unitSize, unit = 'kg') =>
  buildOffer({ id, offerPriceCents, unitSize, unit });

describe('findBestValueIds', () => {
  test('selects the lowest unit price, not the lowest price', () => {
    expect(findBestValueIds([buildPack('small', 200, 0.5), buildPack('large', 300, 1)])).toEqual(['large']);
  });

  test('separates unit prices that round to the same cent', () => {
    expect(findBestValueIds([buildPack('a', 100, 0.3), buildPack('b', 333, 1)])).toEqual(['b']);
  });

  test('selects none among different units', () => {
    expect(findBestValueIds([buildPack('a', 100, 1), buildPack('b', 300, 1, 'l')])).toEqual([]);
  });

  test('selects none when all are equal, despite floating-point division', () => {
    expect(findBestValueIds([buildPack('a', 110, 1.1), buildPack('b', 100, 1)])).toEqual([]);
  });

  test('selects every offer that ties for the lowest', () => {
    const offers = [buildPack('a', 100, 0.5), buildPack('b', 200, 1), buildPack('c', 300, 1)];
    expect(findBestValueIds(offers)).toEqual(['a', 'b']);
  });
});

test('findBestDiscountIds selects the biggest discount', () => {
  const offers = [buildOffer({ id: 'a', discountPercent: 20 }), buildOffer({ id: 'b', discountPercent: 40 })];
  expect(findBestDiscountIds(offers)).toEqual(['b']);
});

test.each([
  ['keeps the order of the ids', 'c,a', 'c,a'],
  ['skips repeated and unknown ids', 'a,a,x,b', 'a,b'],
  ['takes at most four', 'a,b,c,d,e', 'a,b,c,d'],
])('selectComparedOffers %s', (_name, ids, expected) => {
  const offers = [...'abcde'].map((id) => buildOffer({ id }));
  expect(selectComparedOffers(offers, ids.split(',')).map((offer) => offer.id)).toEqual(expected.split(','));
});
