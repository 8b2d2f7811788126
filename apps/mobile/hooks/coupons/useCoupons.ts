import memoizeOne from 'memoize-one';
import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useResource, type Resource } from '@/hooks/resource';
import { useQueuedWrites } from '@/hooks/sync/useQueuedWrites';
import { useToday } from '@/hooks/useToday';
import type { Coupon } from '@/services/api/types';
import { queryKeys } from '@/services/cache/queryKeys';

export interface CouponView extends Coupon {
  /** The activation is in the write queue. `state` stays `available`, because the till cannot see it yet. */
  isActivationQueued: boolean;
}

// Memoised outside React, so that every screen gets the same array and can share work keyed on it.
const createCouponViews = memoizeOne((coupons: Coupon[], today: string, ...queuedIds: string[]) =>
  coupons.map((coupon): CouponView => {
    const state = coupon.validTo < today ? 'expired' : coupon.state;
    return { ...coupon, state, isActivationQueued: state === 'available' && queuedIds.includes(coupon.id) };
  }),
);

export function useCoupons(): Resource<CouponView[]> {
  const { api } = useServices();
  const today = useToday();
  const coupons = useResource({ queryKey: queryKeys.coupons, queryFn: api.fetchCoupons });
  const queuedIds = useQueuedWrites('activateCoupon').map((write) => write.couponId);
  return { ...coupons, data: coupons.data && createCouponViews(coupons.data, today, ...queuedIds) };
}

export function canActivateCoupon(coupon: CouponView): boolean {
  return coupon.state === 'available' && !coupon.isActivationQueued;
}

export function useActivateCoupons(): (coupons: Coupon[]) => void {
  const { writeQueue } = useServices();
  return useCallback(
    (coupons) =>
      void writeQueue.enqueue(
        coupons.map(({ id, title }) => ({ kind: 'activateCoupon', couponId: id, title })),
      ),
    [writeQueue],
  );
}
