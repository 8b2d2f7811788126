import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/theme/layout';

import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ComponentProps<typeof Button>;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View style={styles.container}>
      {/* With large text the picture would push the action off the screen. */}
      {!isLargeText && (
        <View style={styles.circle}>
          <Illustration name={illustration} size={60} />
        </View>
      )}
      <Text role="heading" variant="subheading" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
      {action && <Button variant="tinted" {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: isLargeText ? 0 : spacing.lg,
    paddingVertical: spacing.xl,
  },
  circle: {
    width: 104,
    height: 104,
    marginBottom: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
  action: { marginTop: spacing.md },
}));
