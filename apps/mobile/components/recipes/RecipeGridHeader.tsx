import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useTheme } from '@/contexts/ThemeContext';
import type { RecipeSearch } from '@/hooks/recipes/useRecipeSearch';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n';
import { spacing } from '@/theme/layout';

import { OfferRecipes } from './OfferRecipes';

const OCCASIONS = ['all', 'quick', 'everyday', 'special'] as const;

export function RecipeGridHeader({ filter, updateFilter, results, rankedResults }: RecipeSearch) {
  const { isLargeText } = useTheme();
  const isFiltered = filter.query.trim() !== '' || filter.occasion !== 'all';
  const resultCount = t('recipes.sections.results', { count: results.length });
  const unfilteredTitle = t(filter.isFavouritesOnly ? 'recipes.sections.favourites' : 'recipes.sections.all');
  useAnnouncement(isFiltered ? resultCount : undefined);

  return (
    <View style={styles.header}>
      <View style={styles.filters}>
        <SearchField
          label={t(isLargeText ? 'recipes.shortSearch' : 'recipes.search')}
          value={filter.query}
          onChangeText={(query) => updateFilter({ query })}
        />
        <ChipRow>
          {OCCASIONS.map((occasion) => (
            <Chip
              key={occasion}
              label={t(`recipes.occasions.${occasion}`)}
              isSelected={occasion === filter.occasion}
              onPress={() => updateFilter({ occasion })}
            />
          ))}
        </ChipRow>
      </View>
      {!isFiltered && !filter.isFavouritesOnly && rankedResults.length > 0 && (
        <OfferRecipes rankedRecipes={rankedResults} />
      )}
      {results.length > 0 && <SectionHeader title={isFiltered ? resultCount : unfilteredTitle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  filters: { gap: spacing.sm, marginBottom: -spacing.xs },
});
