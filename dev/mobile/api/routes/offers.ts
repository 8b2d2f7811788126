import type { Coupon } from '@/services/api/types';

import { ApiFailure, getById, type Routes } from '../routing';

export const offerRoutes: Routes = {
  'GET /stores': ({ data }) => ({ items: data.stores }),
  'GET /offers': ({ data }) => ({ items: data.offers }),
  'GET /coupons': ({ data }) => ({ items: data.coupons }),
  'POST /coupons/:id/activate': ({ data, params }): Coupon => {
    const coupon = getById(data.coupons, params.id);
    if (coupon.state === 'expired') throw new ApiFailure(409, 'coupon_expired');
    if (coupon.state === 'available') coupon.state = 'activated';
    return coupon;
  },
};
