import { useLocalSearchParams, useRouter } from 'expo-router';

import { Comparison } from '@/components/offers/Comparison';
import { ComparisonSkeleton } from '@/components/offers/OfferSkeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useOffers } from '@/hooks/offers/useOffers';
import { t } from '@/i18n';
import { MAX_COMPARED_OFFERS, MIN_COMPARED_OFFERS, selectComparedOffers } from '@/utils/offerComparison';

export default function CompareScreen() {
  const router = useRouter();
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  const offers = useOffers();
  const offerIds = String(ids).split(',');
  const comparedOffers = selectComparedOffers(offers.data ?? [], offerIds);

  return (
    <Screen
      header={<ScreenHeader title={t('offers.compare.title')} backFallback="/offers" />}
      resource={offers}
      onRefresh={offers.refetch}
    >
      <ResourceView
        resource={offers}
        skeleton={<ComparisonSkeleton columnCount={Math.min(offerIds.length, MAX_COMPARED_OFFERS)} />}
      >
        {() =>
          comparedOffers.length >= MIN_COMPARED_OFFERS ? (
            <Comparison offers={comparedOffers} />
          ) : (
            <EmptyState
              illustration="magnifier"
              title={t('offers.compare.empty.title')}
              message={t('offers.compare.empty.message')}
              action={{ label: t('offers.compare.empty.action'), onPress: () => router.dismissTo('/offers') }}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
