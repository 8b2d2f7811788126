import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { OfflineStrip, type Freshness } from '@/components/ui/OfflineStrip';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { t } from '@/i18n';
import type { Recipe } from '@/services/api/types';
import { GUTTER, radii, spacing } from '@/theme/layout';
import { formatRecipeSummary } from '@/utils/recipeText';

import { AddIngredientsSheet } from './AddIngredientsSheet';
import { IngredientTable } from './IngredientTable';
import { RecipeHeroLayout } from './RecipeHeroLayout';
import { ServingsStepper } from './ServingsStepper';

export function RecipeDetail({ recipe, resource }: { recipe: Recipe; resource: Freshness }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isScreenActive = useIsScreenActive();
  const [servings, setServings] = useState(recipe.servings);
  const [isAdding, setIsAdding] = useState(false);

  const addButton = recipe.ingredients.length > 0 && (
    <Button
      label={t(isLargeText ? 'recipes.detail.shortAddToList' : 'recipes.detail.addToList')}
      onPress={() => setIsAdding(true)}
    />
  );

  return (
    <Screen isScrollable={false} hasTopInset={false} footer={addButton}>
      {isScreenActive && <KeepAwake />}
      <RecipeHeroLayout recipe={recipe}>
        <OfflineStrip resource={resource} />
        <View style={styles.content}>
          <View style={styles.heading}>
            <Text role="heading" variant="title">
              {recipe.title}
            </Text>
            <View style={styles.summary}>
              <Icon name="time-outline" size={16} color="muted" />
              <Text variant="footnote" color="muted" style={styles.flexibleText}>
                {formatRecipeSummary(recipe)}
              </Text>
            </View>
          </View>
          <View style={styles.ingredientsHeader}>
            <Text role="heading" variant="subheading">
              {t('recipes.detail.ingredients')}
            </Text>
            <ServingsStepper servings={servings} onChange={setServings} />
          </View>
          <IngredientTable ingredients={recipe.ingredients} factor={servings / recipe.servings} />
          <SectionHeader title={t('recipes.detail.steps')} />
          {recipe.steps.map((text, index) => (
            <View key={index} accessible style={styles.step}>
              <View style={styles.stepNumber}>
                <Text variant="footnote" weight="semibold" color="primary">
                  {index + 1}
                </Text>
              </View>
              <Text style={[styles.flexibleText, styles.stepText]}>{text}</Text>
            </View>
          ))}
        </View>
      </RecipeHeroLayout>
      <AddIngredientsSheet
        recipe={recipe}
        servings={servings}
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
      />
    </Screen>
  );
}

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

const useStyles = createStyles(({ colors, fontScale, isLargeText }) => ({
  content: { gap: spacing.md, padding: GUTTER, paddingBottom: spacing.xl },
  heading: { gap: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  flexibleText: { flex: 1 },
  ingredientsHeader: {
    gap: spacing.sm,
    ...(!isLargeText && { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }),
  },
  step: { flexDirection: 'row', gap: spacing.md },
  stepNumber: {
    width: 10 + 16 * fontScale,
    height: 10 + 16 * fontScale,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
  stepText: { paddingTop: spacing.xxs },
}));
