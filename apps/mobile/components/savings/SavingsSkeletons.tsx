import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonLines } from '@/components/ui/SkeletonLines';
import { radii, spacing } from '@/theme/layout';

const RECEIPT_COUNT = 3;
const LINE_COUNT = 6;

function AmountRowSkeleton() {
  return (
    <View style={styles.row}>
      <SkeletonLines widths={['60%', '35%']} style={styles.titles} />
      <Skeleton width={52} height={14} />
    </View>
  );
}

export function SavingsSkeleton() {
  return (
    <>
      <Skeleton height={220} radius={radii.xl} />
      <Skeleton height={22} width="30%" style={styles.heading} />
      {Array.from({ length: RECEIPT_COUNT }, (_, index) => (
        <Card key={index} isPadded={false}>
          <AmountRowSkeleton />
          <Divider />
          <AmountRowSkeleton />
        </Card>
      ))}
    </>
  );
}

export function ReceiptSkeleton() {
  return (
    <>
      <Card style={styles.summary}>
        <SkeletonLines widths={['50%', '35%']} isCentered />
        <Skeleton width="60%" height={24} style={styles.amount} />
      </Card>
      <Skeleton height={12} width="25%" style={styles.heading} />
      <RowGroup>
        {Array.from({ length: LINE_COUNT }, (_, index) => (
          <AmountRowSkeleton key={index} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  titles: { flex: 1 },
  heading: { marginTop: spacing.sm },
  summary: { gap: spacing.lg, paddingVertical: spacing.xl },
  amount: { alignSelf: 'center' },
});
