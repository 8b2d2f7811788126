import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { GRID_GAP } from '@/components/ui/GridCell';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing, TOUCH_TARGET } from '@/theme/layout';

const CHIP_WIDTHS = ['14%', '20%', '26%', '30%'] as const;
const INGREDIENT_WIDTHS = ['30%', '45%', '25%', '40%', '35%'] as const;

function RecipeCardSkeleton({ imageHeight }: { imageHeight: number }) {
  return (
    <Card isPadded={false} style={styles.card}>
      <Skeleton height={imageHeight} radius={radii.md} />
      <Skeleton width="70%" height={14} style={styles.cardLine} />
      <Skeleton width="45%" height={10} style={styles.cardLine} />
    </Card>
  );
}

export function RecipeGridSkeleton() {
  return (
    <>
      <Skeleton height={TOUCH_TARGET} radius={radii.md} />
      <View style={styles.chips}>
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={36} radius={radii.full} />
        ))}
      </View>
      <Skeleton width="60%" height={18} style={styles.heading} />
      <View style={styles.cards}>
        <RecipeCardSkeleton imageHeight={176} />
      </View>
      <Skeleton width="30%" height={18} style={styles.heading} />
      <View style={styles.cards}>
        <RecipeCardSkeleton imageHeight={116} />
        <RecipeCardSkeleton imageHeight={116} />
      </View>
    </>
  );
}

export function RecipeDetailSkeleton() {
  return (
    <>
      <Skeleton height={160} />
      <Skeleton width="60%" height={24} style={styles.heading} />
      <Skeleton width="30%" height={12} />
      <View style={styles.ingredientsHeader}>
        <Skeleton width="30%" height={18} />
        <Skeleton width="48%" height={TOUCH_TARGET} radius={radii.full} />
      </View>
      <RowGroup>
        {INGREDIENT_WIDTHS.map((width) => (
          <View key={width} style={styles.ingredient}>
            <Skeleton width={width} height={14} />
            <Skeleton width={44} height={14} />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.sm },
  heading: { marginTop: spacing.xs },
  cards: { flexDirection: 'row', gap: GRID_GAP },
  card: { flex: 1, gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.lg },
  cardLine: { marginLeft: spacing.xs },
  ingredientsHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  ingredient: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.lg },
});
