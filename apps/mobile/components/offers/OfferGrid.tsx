import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { GridCell } from '@/components/ui/GridCell';
import { ResourceList } from '@/components/ui/ResourceList';
import { useTheme } from '@/contexts/ThemeContext';
import type { CompareSelection } from '@/hooks/offers/useCompareSelection';
import { useOffers } from '@/hooks/offers/useOffers';
import type { OfferSearch } from '@/hooks/offers/useOfferSearch';
import { t } from '@/i18n';
import type { Offer } from '@/services/api/types';

import { OfferCard } from './OfferCard';
import { OfferFilters } from './OfferFilters';
import { OfferGridSkeleton } from './OfferSkeletons';

interface OfferGridProps {
  search: OfferSearch;
  selection: CompareSelection;
  onChooseStore: () => void;
}

export function OfferGrid({ search, selection, onChooseStore }: OfferGridProps) {
  const router = useRouter();
  const offers = useOffers();
  const columnCount = useTheme().isLargeText ? 1 : 2;
  const openOffer = useCallback((offer: Offer) => router.setParams({ offerId: offer.id }), [router]);

  return (
    <ResourceList
      resource={offers}
      data={search.results}
      numColumns={columnCount}
      renderItem={({ item, index }) => (
        <GridCell index={index} columnCount={columnCount}>
          <OfferCard
            offer={item}
            isSelected={selection.isActive ? selection.offerIds.includes(item.id) : undefined}
            onPress={selection.isActive ? selection.toggleOffer : openOffer}
          />
        </GridCell>
      )}
      ListHeaderComponent={<OfferFilters search={search} selection={selection} />}
      ListEmptyComponent={
        <EmptyState
          illustration="magnifier"
          title={t('offers.noResults.title')}
          message={t('offers.noResults.message')}
          action={{
            label: t('offers.noResults.action'),
            onPress: () => search.updateFilter({ query: '', category: null }),
          }}
        />
      }
      skeleton={<OfferGridSkeleton columnCount={columnCount} />}
      empty={
        <EmptyState
          illustration="shopping-cart"
          title={t('offers.empty.title')}
          message={t('offers.empty.message')}
          action={{ label: t('offers.empty.action'), onPress: onChooseStore }}
        />
      }
    />
  );
}
