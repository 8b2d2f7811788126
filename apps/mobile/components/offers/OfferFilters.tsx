import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { createStyles } from '@/contexts/ThemeContext';
import type { CompareSelection } from '@/hooks/offers/useCompareSelection';
import type { OfferSearch } from '@/hooks/offers/useOfferSearch';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n';
import { spacing } from '@/theme/layout';
import { OFFER_SORT_ORDERS } from '@/utils/offerSearch';

interface OfferFiltersProps {
  search: OfferSearch;
  selection: CompareSelection;
}

export function OfferFilters({
  search: { filter, categories, results, updateFilter },
  selection,
}: OfferFiltersProps) {
  const styles = useStyles();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const isFiltered = filter.query !== '' || filter.category !== null;
  useAnnouncement(isFiltered ? t('offers.resultCount', { count: results.length }) : undefined);

  return (
    <View style={styles.filters}>
      <View style={styles.searchRow}>
        <SearchField
          label={t('offers.search')}
          value={filter.query}
          onChangeText={(query) => updateFilter({ query })}
          style={styles.searchField}
        />
        <Button
          label={selection.isActive ? t('common.cancel') : t('offers.compare.title')}
          icon={selection.isActive ? 'close' : 'git-compare-outline'}
          variant="outlined"
          isCompact
          onPress={selection.toggleActive}
        />
      </View>
      <ChipRow>
        <Chip
          label={t(`offers.sort.${filter.sortOrder}.short`)}
          aria-label={t('offers.sort.label', { order: t(`offers.sort.${filter.sortOrder}.short`) })}
          icon="swap-vertical"
          isTinted
          onPress={() => setIsSortSheetOpen(true)}
        />
        {[null, ...categories].map((category) => (
          <Chip
            key={category ?? ''}
            label={category ?? t('offers.allCategories')}
            isSelected={category === filter.category}
            onPress={() => updateFilter({ category })}
          />
        ))}
      </ChipRow>
      <Sheet
        title={t('offers.sort.title')}
        isOpen={isSortSheetOpen}
        onClose={() => setIsSortSheetOpen(false)}
      >
        <RowGroup role="radiogroup" aria-label={t('offers.sort.title')}>
          {OFFER_SORT_ORDERS.map((sortOrder) => (
            <ChoiceRow
              key={sortOrder}
              role="radio"
              title={t(`offers.sort.${sortOrder}.long`)}
              isChecked={sortOrder === filter.sortOrder}
              onPress={() => {
                updateFilter({ sortOrder });
                setIsSortSheetOpen(false);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  filters: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  searchRow: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.sm, marginBottom: spacing.sm },
  searchField: isLargeText ? {} : { flex: 1 },
}));
