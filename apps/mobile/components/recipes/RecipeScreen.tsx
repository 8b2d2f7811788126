import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRecipes } from '@/hooks/recipes/useRecipes';
import { t } from '@/i18n';

import { RecipeDetail } from './RecipeDetail';
import { RecipeDetailSkeleton } from './RecipeSkeletons';

export function RecipeScreen({ recipeId }: { recipeId: string }) {
  const recipes = useRecipes();
  const recipe = recipes.data?.find(({ id }) => id === recipeId);
  if (recipe) return <RecipeDetail key={recipeId} recipe={recipe} resource={recipes} />;

  return (
    <Screen header={<ScreenHeader title={t('recipes.detail.fallbackTitle')} backFallback="/recipes" />}>
      <ResourceView resource={recipes} skeleton={<RecipeDetailSkeleton />}>
        {() => (
          <EmptyState
            illustration="cooking"
            title={t('recipes.detail.missingTitle')}
            message={t('recipes.detail.missingMessage')}
            action={{ label: t('recipes.browseAll'), onPress: () => router.dismissTo('/recipes') }}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
