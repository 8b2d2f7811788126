import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { GRID_GAP, GridCell } from '@/components/ui/GridCell';
import { IconButton } from '@/components/ui/IconButton';
import { ResourceList } from '@/components/ui/ResourceList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTheme } from '@/contexts/ThemeContext';
import { useFavouriteIds } from '@/hooks/recipes/useFavourites';
import { useRecipes } from '@/hooks/recipes/useRecipes';
import { NO_RECIPE_FILTER, useRecipeSearch } from '@/hooks/recipes/useRecipeSearch';
import { t } from '@/i18n';
import { radii, TOUCH_TARGET } from '@/theme/layout';

import { RecipeCard } from './RecipeCard';
import { RecipeGridHeader } from './RecipeGridHeader';

export function RecipesScreen() {
  const recipes = useRecipes();
  const search = useRecipeSearch(recipes.data);
  const hasFavourites = useFavouriteIds().size > 0;
  const columnCount = useTheme().isLargeText ? 1 : 2;
  const { isFavouritesOnly } = search.filter;
  const emptyReason = isFavouritesOnly && !hasFavourites ? 'noFavourites' : 'noResults';

  const favouritesToggle = (
    <IconButton
      icon={isFavouritesOnly ? 'heart' : 'heart-outline'}
      variant={isFavouritesOnly ? 'filled' : 'outlined'}
      label={t(isFavouritesOnly ? 'recipes.showAll' : 'recipes.showFavourites')}
      onPress={() => search.updateFilter({ isFavouritesOnly: !isFavouritesOnly })}
    />
  );

  return (
    <Screen
      isScrollable={false}
      resource={recipes}
      header={<ScreenHeader title={t('recipes.title')} actions={favouritesToggle} />}
    >
      <ResourceList
        resource={recipes}
        data={search.results}
        numColumns={columnCount}
        renderItem={({ item, index }) => (
          <GridCell index={index} columnCount={columnCount}>
            <RecipeCard recipe={item} />
          </GridCell>
        )}
        ListHeaderComponent={<RecipeGridHeader {...search} />}
        ListEmptyComponent={
          <EmptyState
            illustration={emptyReason === 'noFavourites' ? 'heart' : 'magnifier'}
            title={t(`recipes.${emptyReason}.title`)}
            message={t(`recipes.${emptyReason}.message`)}
            action={{ label: t('recipes.browseAll'), onPress: () => search.updateFilter(NO_RECIPE_FILTER) }}
          />
        }
        skeleton={<RecipesSkeleton />}
        empty={
          <EmptyState
            illustration="cooking"
            title={t('recipes.empty.title')}
            message={t('recipes.empty.message')}
            action={{ label: t('recipes.empty.action'), onPress: () => router.navigate('/offers') }}
          />
        }
      />
    </Screen>
  );
}

function RecipesSkeleton() {
  return (
    <>
      <Skeleton height={TOUCH_TARGET} radius={radii.md} />
      <Skeleton height={36} width="80%" radius={radii.full} />
      <Skeleton height={248} />
      <View style={styles.skeletonRow}>
        <Skeleton height={184} style={styles.skeletonCard} />
        <Skeleton height={184} style={styles.skeletonCard} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { flexDirection: 'row', gap: GRID_GAP },
  skeletonCard: { flex: 1 },
});
