import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useStores } from '@/hooks/account/useStores';
import { useCard } from '@/hooks/card/useCard';
import { useCoupons } from '@/hooks/coupons/useCoupons';
import { useLists } from '@/hooks/lists/useLists';
import { useCampaigns, usePoints, useRewards, useVouchers } from '@/hooks/loyalty/useLoyalty';
import { useOffers } from '@/hooks/offers/useOffers';
import { useFavouriteIds } from '@/hooks/recipes/useFavourites';
import { useRecipes } from '@/hooks/recipes/useRecipes';
import { useReceiptHistory } from '@/hooks/savings/useReceipts';
import { useMonthlySavings, useTotalSavedCents } from '@/hooks/savings/useSavings';

/** Observes every resource, so that each is fetched and cached before its screen is first opened. */
export function useOfflineCopy(): void {
  useCard();
  useLists();
  useOffers();
  useCoupons();
  useStores();
  useRecipes();
  useFavouriteIds();
  usePoints();
  useCampaigns();
  useRewards();
  useVouchers();
  useTotalSavedCents();
  useMonthlySavings();
  useReceiptHistory();

  // Tabs stay mounted, so React Query sees no mount when the shopper returns to one.
  const { queryClient } = useServices();
  const pathname = usePathname();
  useEffect(() => {
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }, [queryClient, pathname]);
}
