import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/theme/layout';

const ITEM_WIDTHS = ['40%', '55%', '30%', '50%', '35%', '45%'] as const;

export function ListCardSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton width="45%" height={18} />
      <Skeleton width="25%" height={12} />
      <Skeleton width="75%" height={12} />
      <Skeleton height={48} radius={radii.md} style={styles.strip} />
    </Card>
  );
}

export function ListItemsSkeleton() {
  return (
    <>
      <Skeleton width="25%" height={12} style={styles.sectionTitle} />
      <RowGroup>
        {ITEM_WIDTHS.map((width) => (
          <View key={width} style={styles.item}>
            <Skeleton width={24} height={24} radius={radii.full} />
            <Skeleton width={width} height={14} />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  strip: { marginTop: spacing.xs },
  sectionTitle: { marginTop: spacing.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
});
