import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/contexts/ThemeContext';
import { useHasSpareHeight } from '@/hooks/useHasSpareHeight';
import { radii, spacing } from '@/theme/layout';

interface StepIntroProps {
  illustration: IllustrationName;
  title: string;
  /** Further lines below the title. */
  children?: ReactNode;
}

export function StepIntro({ illustration, title, children }: StepIntroProps) {
  const styles = useStyles();
  const hasSpareHeight = useHasSpareHeight();
  return (
    <View style={styles.intro}>
      {hasSpareHeight && (
        <View style={styles.tile}>
          <Illustration name={illustration} size={40} />
        </View>
      )}
      <Text role="heading" variant="largeTitle">
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  intro: { gap: spacing.xs, paddingBottom: spacing.sm },
  tile: {
    alignSelf: 'flex-start',
    marginVertical: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.brandGradientStart,
  },
}));
