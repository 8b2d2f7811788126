import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { GRID_GAP, GridCell } from '@/components/ui/GridCell';
import { ResourceList } from '@/components/ui/ResourceList';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTheme } from '@/contexts/ThemeContext';
import type { CompareSelection } from '@/hooks/offers/useCompareSelection';
import { useOffers } from '@/hooks/offers/useOffers';
import type { OfferSearch } from '@/hooks/offers/useOfferSearch';
import { t } from '@/i18n';
import type { Offer } from '@/services/api/types';
import { radii, TOUCH_TARGET } from '@/theme/layout';

import { OfferCard } from './OfferCard';
import { OfferFilters } from './OfferFilters';

const SKELETON_ROW_COUNT = 3;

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

function OfferGridSkeleton({ columnCount }: { columnCount: number }) {
  return (
    <>
      <Skeleton height={TOUCH_TARGET} radius={radii.md} />
      <Skeleton height={36} width="70%" radius={radii.full} />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.skeletonRow}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <Skeleton key={columnIndex} height={212} style={styles.skeletonCard} />
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { flexDirection: 'row', gap: GRID_GAP },
  skeletonCard: { flex: 1 },
});
