import { buildCoupon } from '@dev/api/builders';

import { selectFeaturedCoupons, sortCoupons } from '@/utils/couponOrder';

const getIds = (coupons) => coupons.map((coupon) => coupon.id);

test('sorts usable coupons by expiry, whether activated or not', () => {
  const coupons = [
    buildCoupon({ id: 'last', validTo: '2027-01-30' }),
    buildCoupon({ id: 'second', validTo: '2027-01-20', state: 'activated' }),
    buildCoupon({ id: 'first', validTo: '2027-01-12' }),
  ];
  expect(getIds(sortCoupons(coupons))).toEqual(['first', 'second', 'last']);
});

test.each(['expired', 'used_up'])('sorts a coupon that is %s after usable ones', (state) => {
  const coupons = [buildCoupon({ id: 'past', state, validTo: '2027-01-01' }), buildCoupon({ id: 'usable' })];
  expect(getIds(sortCoupons(coupons))).toEqual(['usable', 'past']);
});

test('features three coupons, those marked as featured first', () => {
  const coupons = [...'abcd'].map((id) => buildCoupon({ id, isFeatured: id === 'd' }));
  expect(getIds(selectFeaturedCoupons(coupons))).toEqual(['d', 'a', 'b']);
});

test('does not feature an expired coupon', () => {
  expect(selectFeaturedCoupons([buildCoupon({ isFeatured: true, state: 'expired' })])).toEqual([]);
});
