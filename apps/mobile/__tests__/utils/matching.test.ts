import { buildCoupon, buildOffer } from '@dev/api/builders';

import {
  buildCouponIndex,
  buildOfferIndex,
  findBoughtItems,
  findMatch,
  suggestOffers,
} from '@/utils/matching';

const buildIndex = (offers, coupons = []) => ({
  offers: buildOfferIndex(offers),
  coupons: buildCouponIndex(coupons),
});

describe('findMatch', () => {
  test.each([
    ['TOMATO', 'tomatoes'],
    ['strawberries', 'Strawberry'],
    ['cookie', 'cookies'],
    ['peaches', 'peach'],
    ['cheeses', 'cheese'],
    ['bay leaves', 'bay leaf'],
    ['creme fraiche', 'Crème fraîche'],
  ])('matches "%s" to the keyword "%s"', (text, keyword) => {
    const offer = buildOffer({ title: 'Product', keywords: [keyword] });

    expect(findMatch(buildIndex([offer]), { text }).offer).toBe(offer);
  });

  test('matches a title', () => {
    const offer = buildOffer({ title: 'Young Gouda', keywords: [] });

    expect(findMatch(buildIndex([offer]), { text: 'young gouda' }).offer).toBe(offer);
  });

  test.each([
    ['milk', 'Milk chocolate'],
    ['butter', 'Peanut butter'],
    ['pea', 'Pears'],
    ['peanut butter', 'Butter'],
  ])('does not match "%s" to "%s"', (text, title) => {
    expect(findMatch(buildIndex([buildOffer({ title, keywords: [] })]), { text }).offer).toBeNull();
  });

  describe('with several offers for one name', () => {
    const smallPack = buildOffer({ keywords: ['tomatoes'], offerPriceCents: 200, unitSize: 0.5 });
    const largePack = buildOffer({ keywords: ['tomatoes'], offerPriceCents: 300, unitSize: 1 });
    const index = buildIndex([smallPack, largePack]);

    test('takes the lowest unit price', () => {
      expect(findMatch(index, { text: 'tomatoes' }).offer).toBe(largePack);
    });

    test('prefers the offer that the item was added from', () => {
      const item = { text: 'tomatoes', sourceType: 'offer', sourceId: smallPack.id };

      expect(findMatch(index, item).offer).toBe(smallPack);
    });
  });

  test("finds a coupon through the matched offer's product", () => {
    const offer = buildOffer({ productRef: '4001', keywords: ['gouda'] });
    const coupon = buildCoupon({ title: 'All cheese', productRefs: ['4001'], keywords: [] });

    expect(findMatch(buildIndex([offer], [coupon]), { text: 'gouda' }).coupon).toBe(coupon);
  });

  test('takes the coupon that saves most', () => {
    const coupons = [50, 100].map((valueCents) =>
      buildCoupon({ valueCents, productRefs: ['4001'], keywords: ['coffee'] }),
    );

    expect(findMatch(buildIndex([], coupons), { text: 'coffee' }).coupon).toBe(coupons[1]);
  });

  test.each(['used_up', 'expired'])('ignores a coupon that is %s', (state) => {
    const coupon = buildCoupon({ state, productRefs: ['4001'], keywords: ['coffee'] });

    expect(findMatch(buildIndex([], [coupon]), { text: 'coffee' }).coupon).toBeNull();
  });

  test('reads no keywords again when it matches 300 items against 2,000 indexed offers', () => {
    const readKeywords = jest.fn((number) => [`product ${number}`]);
    const offers = Array.from({ length: 2000 }, (_, number) =>
      Object.defineProperty(buildOffer(), 'keywords', { get: () => readKeywords(number) }),
    );
    const index = buildIndex(offers);

    const matches = Array.from({ length: 300 }, (_, number) =>
      findMatch(index, { text: `product ${number}` }),
    );

    expect(matches.map(({ offer }) => offer.id)).toEqual(offers.slice(0, 300).map(({ id }) => id));
    expect(readKeywords).toHaveBeenCalledTimes(2000);
  });
});

describe('findBoughtItems', () => {
  const offer = buildOffer({ productRef: '4001', title: 'Ripe avocado', keywords: ['avocado'] });
  const coupon = buildCoupon({ productRefs: ['4002'], keywords: ['coffee'], state: 'used_up' });
  const index = buildIndex([offer], [coupon]);
  const buildLine = (changes) => ({
    productRef: '9999',
    title: null,
    quantity: 1,
    amountCents: 100,
    ...changes,
  });

  test.each([
    ["an offer's keyword", { text: 'Avocados' }, { productRef: '4001' }],
    ['its source offer', { text: 'Ripe avo…', sourceId: offer.id }, { productRef: '4001' }],
    ['the coupon that the basket used up', { text: 'coffee' }, { productRef: '4002' }],
    ["the line's title", { text: 'eggs' }, { title: 'EGGS' }],
  ])('matches an item through %s', (_title, item, line) => {
    expect(findBoughtItems(index, [item], [buildLine(line)])).toEqual([item]);
  });

  test.each([
    ['a ticked item', { text: 'eggs', ticked: true }, { title: 'Eggs' }],
    ['part of a title', { text: 'milk' }, { title: 'Milk chocolate' }],
    ['a line with quantity 0', { text: 'eggs' }, { title: 'Eggs', quantity: 0 }],
  ])('ignores %s', (_title, item, line) => {
    expect(findBoughtItems(index, [item], [buildLine(line)])).toEqual([]);
  });
});

describe('suggestOffers', () => {
  const chocolate = buildOffer({ title: 'Milk chocolate', keywords: [] });
  const milk = buildOffer({ title: 'Whole milk', keywords: ['milk'] });
  const tomatoes = buildOffer({ title: 'Vine tomatoes', keywords: [] });
  const index = buildIndex([chocolate, milk, tomatoes]);

  test.each(['tom', 'tomatoe', 'tomatoes'])('suggests by the word prefix "%s"', (input) => {
    expect(suggestOffers(index, input, 3)).toEqual([tomatoes]);
  });

  test('ranks a whole-name match first', () => {
    expect(suggestOffers(index, 'milk', 3)).toEqual([milk, chocolate]);
  });

  test('ignores the middle of a word', () => {
    expect(suggestOffers(index, 'late', 3)).toEqual([]);
  });
});
