import type { Coupon } from '@/services/api/types';

import { compareStrings } from './text';

const FEATURED_COUPON_COUNT = 3;

export function isCouponUsable({ state }: Coupon): boolean {
  return state === 'available' || state === 'activated';
}

/**
 * Orders usable coupons first, each group by expiry. Activation has no effect on the order, so a
 * card never moves under the shopper's thumb.
 */
export function sortCoupons<T extends Coupon>(coupons: T[]): T[] {
  const byExpiry = [...coupons].sort(
    (a, b) => compareStrings(a.validTo, b.validTo) || compareStrings(a.id, b.id),
  );
  return [
    ...byExpiry.filter(isCouponUsable),
    ...byExpiry.filter((coupon) => !isCouponUsable(coupon)).reverse(),
  ];
}

/** Selects Home's coupons: the featured ones, filled up with those that expire first. */
export function selectFeaturedCoupons<T extends Coupon>(coupons: T[]): T[] {
  return sortCoupons(coupons)
    .filter(isCouponUsable)
    .sort((a, b) => Number(b.isFeatured) - Number(a.isFeatured))
    .slice(0, FEATURED_COUPON_COUNT);
}
