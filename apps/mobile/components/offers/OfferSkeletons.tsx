import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonLines } from '@/components/ui/SkeletonLines';
import { radii, spacing, TOUCH_TARGET } from '@/theme/layout';

const GRID_ROW_COUNT = 3;
const CHIP_WIDTHS = ['28%', '14%', '26%', '22%'] as const;
const FACT_ROW_COUNT = 4;

function createIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export function OfferGridSkeleton({ columnCount }: { columnCount: number }) {
  return (
    <>
      <Skeleton height={TOUCH_TARGET} radius={radii.md} />
      <View style={styles.chips}>
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={36} radius={radii.full} />
        ))}
      </View>
      {createIndexes(GRID_ROW_COUNT).map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {createIndexes(columnCount).map((columnIndex) => (
            <Card key={columnIndex} style={[styles.column, styles.card]}>
              <OfferSkeleton pictureHeight={104} />
            </Card>
          ))}
        </View>
      ))}
    </>
  );
}

export function OfferSkeleton({ pictureHeight }: { pictureHeight: number }) {
  return (
    <>
      <Skeleton height={pictureHeight} radius={radii.md} />
      <SkeletonLines widths={['75%', '55%', '65%', '35%']} style={styles.details} />
    </>
  );
}

export function ComparisonSkeleton({ columnCount }: { columnCount: number }) {
  const columnIndexes = createIndexes(columnCount);
  return (
    <RowGroup>
      <View style={[styles.row, styles.section]}>
        {columnIndexes.map((index) => (
          <View key={index} style={styles.column}>
            <Skeleton height={88} radius={radii.md} />
            <SkeletonLines widths={['90%', '45%']} isCentered style={styles.details} />
          </View>
        ))}
      </View>
      {createIndexes(FACT_ROW_COUNT).map((rowIndex) => (
        <View key={rowIndex} style={styles.section}>
          <Skeleton width={64} height={10} />
          <View style={styles.row}>
            {columnIndexes.map((index) => (
              <SkeletonLines key={index} widths={['70%']} isCentered style={styles.column} />
            ))}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: spacing.sm },
  card: { padding: spacing.sm },
  details: { padding: spacing.xs },
  section: { gap: spacing.md, padding: 14 },
});
