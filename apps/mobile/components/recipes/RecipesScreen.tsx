import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { GridCell } from '@/components/ui/GridCell';
import { IconButton } from '@/components/ui/IconButton';
import { ResourceList } from '@/components/ui/ResourceList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTheme } from '@/contexts/ThemeContext';
import { useFavouriteIds } from '@/hooks/recipes/useFavourites';
import { useRecipes } from '@/hooks/recipes/useRecipes';
import { NO_RECIPE_FILTER, useRecipeSearch } from '@/hooks/recipes/useRecipeSearch';
import { t } from '@/i18n';

import { RecipeCard } from './RecipeCard';
import { RecipeGridHeader } from './RecipeGridHeader';
import { RecipeGridSkeleton } from './RecipeSkeletons';

export function RecipesScreen() {
  const recipes = useRecipes();
  const search = useRecipeSearch(recipes.data);
  const hasFavourites = useFavouriteIds().size > 0;
  const columnCount = useTheme().isLargeText ? 1 : 2;
  const { isFavouritesOnly } = search.filter;
  const emptyReason = isFavouritesOnly && !hasFavourites ? 'noFavourites' : 'noResults';

  const favouritesToggle = Boolean(recipes.data?.length) && (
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
        skeleton={<RecipeGridSkeleton />}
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
