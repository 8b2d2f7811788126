import { View } from 'react-native';

import { RemoteImage } from '@/components/ui/RemoteImage';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/contexts/ThemeContext';
import type { Offer } from '@/services/api/types';
import { radii, spacing } from '@/theme/layout';
import { formatDiscount } from '@/utils/offerText';

/** The product on a grey tile, with its discount badge. */
export function OfferPicture({ offer, height }: { offer: Offer; height: number }) {
  const styles = useStyles();
  return (
    <View>
      <RemoteImage
        url={offer.imageUrl}
        placeholderIcon="pricetag-outline"
        style={[styles.image, { height }]}
      />
      {offer.discountPercent > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" weight="semibold" color="onDanger">
            {formatDiscount(offer)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  image: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.fill },
  badge: {
    position: 'absolute',
    top: 6,
    left: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.sm,
    backgroundColor: colors.danger,
  },
}));
