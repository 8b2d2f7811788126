import memoizeOne from 'memoize-one';

import { useServices } from '@/contexts/ServicesContext';
import { useProfile } from '@/hooks/account/useProfile';
import { useResource, type Resource } from '@/hooks/resource';
import { useToday } from '@/hooks/useToday';
import type { Offer } from '@/services/api/types';
import { queryKeys } from '@/services/cache/queryKeys';
import { isValidOn } from '@/utils/dates';

// Memoised outside React, so that every screen gets the same array and can share work keyed on it.
const selectCurrentOffers = memoizeOne((offers: Offer[], today: string) =>
  offers.filter((offer) => isValidOn(offer, today)),
);

/** Today's offers in the preferred store, or in all stores if none is chosen. */
export function useOffers(): Resource<Offer[]> {
  const { api } = useServices();
  const profile = useProfile().data;
  const storeId = profile?.preferredStoreId ?? null;
  const today = useToday();
  const offers = useResource({
    queryKey: queryKeys.offers(storeId),
    queryFn: () => api.fetchOffers(storeId),
    enabled: profile !== undefined,
  });
  return { ...offers, data: offers.data && selectCurrentOffers(offers.data, today) };
}
