import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme/layout';

import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';
import { SkeletonLines } from './SkeletonLines';

/** The skeleton of a `RowGroup`. */
export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={36} height={36} radius={radii.md} />
          <SkeletonLines widths={['60%', '35%']} style={styles.lines} />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  lines: { flex: 1 },
});
