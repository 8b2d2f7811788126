import { useLocalSearchParams, useRouter } from 'expo-router';

import { Comparison } from '@/components/offers/Comparison';
import { EmptyState } from '@/components/ui/EmptyState';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOffers } from '@/hooks/offers/useOffers';
import { t } from '@/i18n';
import { MIN_COMPARED_OFFERS, selectComparedOffers } from '@/utils/offerComparison';

export default function CompareScreen() {
  const router = useRouter();
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  const offers = useOffers();
  const comparedOffers = selectComparedOffers(offers.data ?? [], String(ids).split(','));

  return (
    <Screen
      header={<ScreenHeader title={t('offers.compare.title')} backFallback="/offers" />}
      resource={offers}
      onRefresh={offers.refetch}
    >
      <ResourceView resource={offers} skeleton={<Skeleton height={520} />}>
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
