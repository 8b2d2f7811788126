import { View } from 'react-native';

import { createStyles } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/theme/layout';

/** Decorative: the text beside it states the progress. */
export function ProgressBar({ count, goal }: { count: number; goal: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.progress, { width: `${Math.min(count / goal, 1) * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: spacing.sm, borderRadius: radii.full, backgroundColor: colors.border, overflow: 'hidden' },
  progress: { height: '100%', borderRadius: radii.full, backgroundColor: colors.stamp },
}));
