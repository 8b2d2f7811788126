import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonLines } from '@/components/ui/SkeletonLines';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { radii, spacing } from '@/theme/layout';

export function CouponCardSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton width={56} height={56} radius={radii.md} />
      <View style={styles.details}>
        <SkeletonLines widths={['45%', '70%', '55%']} />
        <Skeleton width={84} height={36} radius={radii.md} style={styles.button} />
      </View>
    </Card>
  );
}

export function CouponDetailSkeleton() {
  return (
    <>
      <Card style={styles.summary}>
        <Skeleton height={128} radius={radii.md} />
        <SkeletonLines widths={['45%', '35%', '20%', '70%']} isCentered />
      </Card>
      <SkeletonRows rowCount={1} />
      <SkeletonRows rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl, paddingBottom: spacing.md },
  details: { flex: 1, gap: spacing.lg },
  button: { alignSelf: 'flex-end' },
  summary: { gap: spacing.xl, padding: spacing.sm, paddingBottom: spacing.xl },
});
