import { fetchItems } from './collections';
import type { SendRequest } from './transport';
import type { Coupon, Offer, Store } from './types';

export function createOffersApi(send: SendRequest) {
  return {
    fetchStores: () => fetchItems<Store>(send, { url: '/stores' }),
    fetchOffers: (storeId: string | null) => fetchItems<Offer>(send, { url: '/offers', params: { storeId } }),
    fetchCoupons: () => fetchItems<Coupon>(send, { url: '/coupons' }),
    activateCoupon: (couponId: string) =>
      send<Coupon>({ method: 'POST', url: `/coupons/${couponId}/activate` }),
  };
}
