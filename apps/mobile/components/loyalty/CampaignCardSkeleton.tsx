import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonLines } from '@/components/ui/SkeletonLines';
import { radii, spacing } from '@/theme/layout';

export function CampaignCardSkeleton() {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Skeleton width={40} height={40} radius={radii.md} />
        <SkeletonLines widths={['50%', '70%']} style={styles.titles} />
      </View>
      <Skeleton height={28} radius={radii.full} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
