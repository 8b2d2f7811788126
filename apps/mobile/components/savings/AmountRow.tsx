import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createStyles } from '@/contexts/ThemeContext';
import { spacing } from '@/theme/layout';

interface AmountRowProps {
  title: string;
  subtitle?: string;
  /** False shows a title of any length. */
  isTitleTruncated?: boolean;
  leading?: ReactNode;
  /** The amount, or a tag in its place. With large text it moves under the title. */
  children: ReactNode;
}

export function AmountRow({ title, subtitle, isTitleTruncated = true, leading, children }: AmountRowProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      {leading}
      <View style={styles.titles}>
        <Text numberOfLines={isTitleTruncated ? 3 : undefined}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="footnote" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    columnGap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  titles: isLargeText ? { alignSelf: 'stretch' } : { flex: 1 },
}));
