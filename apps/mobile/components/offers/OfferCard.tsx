import { memo } from 'react';
import { View } from 'react-native';

import { AddToListButton } from '@/components/lists/AddToListButton';
import { Card } from '@/components/ui/Card';
import { CheckMark } from '@/components/ui/CheckMark';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/contexts/ThemeContext';
import { t } from '@/i18n';
import type { Offer } from '@/services/api/types';
import { spacing, TOUCH_TARGET } from '@/theme/layout';
import { formatDateRange } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { formatPackSummary } from '@/utils/offerText';

import { OfferPicture } from './OfferPicture';
import { OfferPrice } from './OfferPrice';

const PICTURE_HEIGHT = 104;

interface OfferCardProps {
  offer: Offer;
  /** Defined while offers are being chosen for Compare, which makes the card a checkbox. */
  isSelected?: boolean;
  onPress: (offer: Offer) => void;
}

export const OfferCard = memo(function OfferCard({ offer, isSelected, onPress }: OfferCardProps) {
  const styles = useStyles();
  const isSelectable = isSelected !== undefined;
  const size = formatPackSummary(offer);
  const period = formatDateRange(offer.validFrom, offer.validTo);

  return (
    <Card isPadded={false} style={[styles.card, isSelected && styles.selected]}>
      <Touchable
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={t('offers.cardLabel', {
          title: offer.title,
          price: formatMoney(offer.offerPriceCents),
          regularPrice: formatMoney(offer.regularPriceCents),
          percent: offer.discountPercent,
          size,
          period,
        })}
        onPress={() => onPress(offer)}
        style={styles.content}
      >
        <OfferPicture offer={offer} height={PICTURE_HEIGHT} />
        <View style={styles.details}>
          <Text weight="medium" numberOfLines={3}>
            {offer.title}
          </Text>
          <Text variant="caption" color="muted" style={styles.size}>
            {size}
          </Text>
          <OfferPrice offer={offer} />
          <Text variant="caption" color="muted">
            {period}
          </Text>
        </View>
        {isSelectable && (
          <View style={styles.checkMark}>
            <CheckMark isChecked={isSelected} />
          </View>
        )}
      </Touchable>
      {!isSelectable && (
        <View style={styles.addButton}>
          <AddToListButton offer={offer} variant="icon" />
        </View>
      )}
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 1 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  content: { flexGrow: 1, padding: spacing.sm, gap: spacing.sm },
  details: { flexGrow: 1, gap: 1, paddingHorizontal: spacing.xs, paddingBottom: spacing.xxs },
  // Takes the spare height, so that the prices of a row align whatever the titles' lengths.
  size: { flexGrow: 1 },
  checkMark: { position: 'absolute', top: 14, right: 14 },
  addButton: { position: 'absolute', top: spacing.sm + PICTURE_HEIGHT - TOUCH_TARGET, right: spacing.sm },
}));
