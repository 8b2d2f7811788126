import { useWindowDimensions } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { SnapRow } from '@/components/ui/SnapRow';
import { t } from '@/i18n';
import { GUTTER, spacing } from '@/theme/layout';
import type { RankedRecipe } from '@/utils/recipeSearch';

import { RecipeCard } from './RecipeCard';

const MAX_RECIPE_COUNT = 5;
/** Lets the next card show at the edge, as the cue that the row scrolls. */
const NEXT_CARD_INSET = spacing.xl;

export function OfferRecipes({ rankedRecipes }: { rankedRecipes: RankedRecipe[] }) {
  const { width } = useWindowDimensions();
  const cardWidth = width - 2 * GUTTER - (rankedRecipes.length > 1 ? NEXT_CARD_INSET : 0);
  return (
    <>
      <SectionHeader title={t('recipes.sections.offers')} />
      <SnapRow cardWidth={cardWidth}>
        {rankedRecipes.slice(0, MAX_RECIPE_COUNT).map(({ recipe, offerCount }) => (
          <RecipeCard key={recipe.id} recipe={recipe} offerCount={offerCount} />
        ))}
      </SnapRow>
    </>
  );
}
