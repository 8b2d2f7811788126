import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';

import { CouponList } from '@/components/coupons/CouponList';
import { CompareBar } from '@/components/offers/CompareBar';
import { OfferGrid } from '@/components/offers/OfferGrid';
import { OfferSheet } from '@/components/offers/OfferSheet';
import { OffersHeader } from '@/components/offers/OffersHeader';
import { PreferredStoreSheet } from '@/components/stores/PreferredStoreSheet';
import { Screen } from '@/components/ui/Screen';
import { useCoupons } from '@/hooks/coupons/useCoupons';
import { useCompareSelection } from '@/hooks/offers/useCompareSelection';
import { useOffers } from '@/hooks/offers/useOffers';
import { useOfferSearch } from '@/hooks/offers/useOfferSearch';

export default function OffersScreen() {
  const router = useRouter();
  const params = useLocalSearchParams<{ segment?: string; offerId?: string }>();
  const offers = useOffers();
  const coupons = useCoupons();
  const search = useOfferSearch(offers.data);
  const selection = useCompareSelection(offers.data);
  const [isStoreSheetOpen, setIsStoreSheetOpen] = useState(false);

  const isShowingCoupons = params.segment === 'coupons';
  const openStoreSheet = () => setIsStoreSheetOpen(true);

  return (
    <Screen
      isScrollable={false}
      resource={isShowingCoupons ? coupons : offers}
      header={
        <OffersHeader
          segment={isShowingCoupons ? 'coupons' : 'offers'}
          onChangeSegment={(segment) => router.setParams({ segment })}
          onChooseStore={openStoreSheet}
        />
      }
      footer={!isShowingCoupons && selection.isActive && <CompareBar selection={selection} />}
    >
      {isShowingCoupons ? (
        <CouponList />
      ) : (
        <OfferGrid search={search} selection={selection} onChooseStore={openStoreSheet} />
      )}
      <OfferSheet offerId={params.offerId} onClose={() => router.setParams({ offerId: undefined })} />
      <PreferredStoreSheet isOpen={isStoreSheetOpen} onClose={() => setIsStoreSheetOpen(false)} />
    </Screen>
  );
}
