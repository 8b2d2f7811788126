import { buildCoupon, buildOffer } from '@dev/api/builders';

import { buildCouponIndex, buildOfferIndex } from '@/utils/matching';
import { estimateSavings } from '@/utils/savingsEstimate';

const offer = buildOffer({ productRef: '4001', keywords: ['coffee'], savingCents: 60 });
const buildItem = (changes = {}) => ({ text: 'coffee', quantity: null, ...changes });
const buildFixedCoupon = (changes = {}) =>
  buildCoupon({ type: 'fixed', valueCents: 100, productRefs: ['4001'], keywords: ['coffee'], ...changes });
const buildPercentCoupon = (changes = {}) =>
  buildFixedCoupon({ type: 'percent', valueCents: null, percent: 20, ...changes });
const buildOfferSavings = (packSavingCents) => ({ offerSavings: [{ offerId: offer.id, packSavingCents }] });

function estimateCents(items, { offers = [offer], coupons = [] } = {}) {
  const index = { offers: buildOfferIndex(offers), coupons: buildCouponIndex(coupons) };
  return estimateSavings(index, items).savingCents;
}

test.each([
  [null, 60],
  ['2', 120],
  ['500 g', 60],
])('counts quantity %s as %i cents', (quantity, expected) => {
  expect(estimateCents([buildItem({ quantity })])).toBe(expected);
});

test('counts a fixed coupon once for several packs and items', () => {
  const items = [buildItem({ quantity: '3' }), buildItem()];

  expect(estimateCents(items, { offers: [], coupons: [buildFixedCoupon()] })).toBe(100);
});

test("caps a fixed coupon at the server's saving for the pack", () => {
  expect(estimateCents([buildItem()], { coupons: [buildFixedCoupon(buildOfferSavings(89))] })).toBe(60 + 89);
});

test('counts a percent coupon per pack', () => {
  const coupons = [buildPercentCoupon(buildOfferSavings(40))];

  expect(estimateCents([buildItem({ quantity: '2' })], { coupons })).toBe(2 * (60 + 40));
});

test('leaves out a percent coupon whose product has no known price', () => {
  expect(estimateCents([buildItem()], { offers: [], coupons: [buildPercentCoupon()] })).toBe(0);
});

test("leaves out a coupon that does not cover the offer's product", () => {
  expect(estimateCents([buildItem()], { coupons: [buildFixedCoupon({ productRefs: ['4002'] })] })).toBe(60);
});

test('leaves out a coupon with a minimum spend', () => {
  const coupons = [buildFixedCoupon({ minSpendCents: 2000 })];

  expect(estimateCents([buildItem()], { offers: [], coupons })).toBe(0);
});
