import { View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/contexts/ThemeContext';
import { useMatchIndex } from '@/hooks/matching/useMatchIndex';
import { t } from '@/i18n';
import type { Ingredient } from '@/services/api/types';
import { spacing } from '@/theme/layout';
import { findMatch } from '@/utils/matching';
import { formatScaledQuantity } from '@/utils/recipeScaling';
import { capitalizeText } from '@/utils/text';

interface IngredientTableProps {
  ingredients: Ingredient[];
  /** The chosen servings divided by the published servings. */
  factor: number;
}

export function IngredientTable({ ingredients, factor }: IngredientTableProps) {
  const styles = useStyles();
  const index = useMatchIndex();
  return (
    <RowGroup>
      {ingredients.map((ingredient, rowIndex) => {
        const { offer, coupon } = findMatch(index, { text: ingredient.name });
        const quantity = formatScaledQuantity([ingredient], factor);
        return (
          <View key={rowIndex} accessible style={styles.row}>
            <View style={styles.name}>
              <Text style={styles.nameText}>{capitalizeText(ingredient.name)}</Text>
              {offer && <Tag tone="danger" label={t('recipes.detail.onOffer')} />}
              {coupon && <Tag tone="savings" icon="ticket-outline" label={t('recipes.detail.coupon')} />}
            </View>
            {quantity !== null && <Text weight="medium">{quantity}</Text>}
          </View>
        );
      })}
    </RowGroup>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: {
    minHeight: 46,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    ...(!isLargeText && { flexDirection: 'row', alignItems: 'center', gap: spacing.md }),
  },
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
    ...(!isLargeText && { flex: 1 }),
  },
  nameText: { flexShrink: 1 },
}));
