import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RemoteImage } from '@/components/ui/RemoteImage';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/theme/layout';

interface RewardTileProps {
  title: string;
  imageUrl: string | null;
  isInactive?: boolean;
  /** The lines under the title. */
  children: ReactNode;
  trailing?: ReactNode;
}

/** The row that shows a reward, in the catalogue, in its confirmation and as a voucher. */
export function RewardTile({ title, imageUrl, isInactive = false, children, trailing }: RewardTileProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <RemoteImage
        url={imageUrl}
        placeholderIcon="gift-outline"
        style={[styles.image, isInactive && styles.inactive]}
      />
      <View accessible style={styles.texts}>
        <Text weight="medium" color={isInactive ? 'muted' : 'text'} numberOfLines={3}>
          {title}
        </Text>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  row: isLargeText
    ? { gap: spacing.sm, padding: 14 }
    : {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: 14,
        paddingVertical: 10,
      },
  image: { width: 52, height: 52, padding: 7, borderRadius: radii.md, backgroundColor: colors.fill },
  inactive: { opacity: 0.5 },
  texts: isLargeText ? {} : { flex: 1 },
}));
