import { router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/contexts/ThemeContext';
import { t } from '@/i18n';
import type { Recipe } from '@/services/api/types';
import { radii, spacing } from '@/theme/layout';
import { formatRecipeSummary } from '@/utils/recipeText';

import { FavouriteButton } from './FavouriteButton';

interface RecipeCardProps {
  recipe: Recipe;
  /** Makes the card a featured one, tagged with its number of ingredients on offer. */
  offerCount?: number;
}

export function RecipeCard({ recipe, offerCount }: RecipeCardProps) {
  const styles = useStyles();
  const isFeatured = offerCount !== undefined;
  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable onPress={() => router.navigate(`/recipes/${recipe.id}`)} style={styles.content}>
        <RemoteImage
          url={recipe.imageUrl}
          fit="cover"
          placeholderIcon="restaurant-outline"
          style={[styles.image, isFeatured && styles.featuredImage]}
        />
        <View style={styles.details}>
          <Text
            variant={isFeatured ? 'subheading' : 'body'}
            weight={isFeatured ? 'semibold' : 'medium'}
            numberOfLines={3}
          >
            {recipe.title}
          </Text>
          <View style={styles.summary}>
            <Text variant="footnote" color="muted">
              {formatRecipeSummary(recipe)}
            </Text>
            {isFeatured && <Tag tone="savings" label={t('recipes.offerCount', { count: offerCount })} />}
          </View>
        </View>
      </Touchable>
      <View style={styles.favourite}>
        <FavouriteButton recipe={recipe} isSmall />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  card: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.sm },
  image: { aspectRatio: isLargeText ? 1.8 : 4 / 3, borderRadius: radii.md, backgroundColor: colors.fill },
  featuredImage: { aspectRatio: 1.8 },
  details: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  favourite: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
