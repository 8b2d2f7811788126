import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/contexts/ThemeContext';
import { BORDER_WIDTH, radii, spacing } from '@/theme/layout';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, isPadded && styles.padded, style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
}));
