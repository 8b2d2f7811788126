import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/theme/layout';

const TITLE_WIDTHS = ['65%', '50%', '70%', '45%'] as const;

export function InboxSkeleton() {
  return (
    <View style={styles.list}>
      <Skeleton width="20%" height={12} style={styles.heading} />
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} style={styles.card}>
          <Skeleton width={44} height={44} radius={radii.md} />
          <View style={styles.lines}>
            <Skeleton width={width} height={14} />
            <Skeleton width="85%" height={12} />
            <Skeleton width="30%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  heading: { marginVertical: spacing.sm },
  card: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  lines: { flex: 1, gap: spacing.md, paddingVertical: spacing.xs },
});
