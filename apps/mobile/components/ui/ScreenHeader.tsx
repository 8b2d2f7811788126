import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/contexts/ThemeContext';
import { GUTTER, spacing, TOUCH_TARGET } from '@/theme/layout';

import { BackButton } from './BackButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  /** Adds a back button, which leads here when there is no history. Without it, the title is large. */
  backFallback?: Href;
  actions?: ReactNode;
}

export function ScreenHeader({ title, backFallback, actions }: ScreenHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        {backFallback !== undefined && <BackButton fallback={backFallback} />}
        <Text
          role="heading"
          variant={backFallback === undefined ? 'largeTitle' : 'heading'}
          numberOfLines={actions === undefined ? 2 : 1}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      {actions !== undefined && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
  },
  leading: {
    minWidth: 0,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flexShrink: 1, minWidth: 0 },
  actions: {
    marginLeft: 'auto',
    maxWidth: isLargeText ? '100%' : '60%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
}));
