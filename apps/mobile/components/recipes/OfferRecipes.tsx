import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { t } from '@/i18n';
import { GUTTER, spacing } from '@/theme/layout';
import type { RankedRecipe } from '@/utils/recipeSearch';

import { RecipeCard } from './RecipeCard';

const MAX_RECIPE_COUNT = 5;
const CARD_GAP = spacing.md;
/** Lets the next card show at the edge, as the cue that the row scrolls. */
const NEXT_CARD_INSET = spacing.xl;

export function OfferRecipes({ rankedRecipes }: { rankedRecipes: RankedRecipe[] }) {
  const { width } = useWindowDimensions();
  const cardWidth = width - 2 * GUTTER - (rankedRecipes.length > 1 ? NEXT_CARD_INSET : 0);
  return (
    <>
      <SectionHeader title={t('recipes.sections.offers')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + CARD_GAP}
        decelerationRate="fast"
        style={styles.row}
        contentContainerStyle={styles.content}
      >
        {rankedRecipes.slice(0, MAX_RECIPE_COUNT).map(({ recipe, offerCount }) => (
          <View key={recipe.id} style={{ width: cardWidth }}>
            <RecipeCard recipe={recipe} offerCount={offerCount} />
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -GUTTER },
  content: { gap: CARD_GAP, paddingHorizontal: GUTTER },
});
