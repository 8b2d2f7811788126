import memoizeOne from 'memoize-one';
import { useMemo } from 'react';

import { useCoupons } from '@/hooks/coupons/useCoupons';
import { useOffers } from '@/hooks/offers/useOffers';
import type { Coupon, Offer } from '@/services/api/types';
import { buildCouponIndex, buildOfferIndex, type MatchIndex } from '@/utils/matching';

// Memoised outside React, so that each response is indexed once for all screens.
const getOfferIndex = memoizeOne((offers: Offer[] = []) => buildOfferIndex(offers));
const getCouponIndex = memoizeOne((coupons: Coupon[] = []) => buildCouponIndex(coupons));

/** The index of the cached offers and coupons. It is empty until they have loaded. */
export function useMatchIndex(): MatchIndex {
  const offers = useOffers().data;
  const coupons = useCoupons().data;
  return useMemo(
    () => ({ offers: getOfferIndex(offers), coupons: getCouponIndex(coupons) }),
    [offers, coupons],
  );
}
