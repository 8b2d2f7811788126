import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import type { Offer } from '@/services/api/types';
import { formatMoney } from '@/utils/money';

export function OfferPrice({ offer, isLarge = false }: { offer: Offer; isLarge?: boolean }) {
  const regularPrice = formatMoney(offer.regularPriceCents);
  return (
    <View style={styles.prices}>
      <Text variant={isLarge ? 'largeTitle' : 'heading'} weight="bold" color="danger">
        {formatMoney(offer.offerPriceCents)}
      </Text>
      {offer.savingCents > 0 && (
        <Text
          variant={isLarge ? 'body' : 'footnote'}
          color="muted"
          aria-label={t('offers.regularPriceLabel', { price: regularPrice })}
          style={styles.regularPrice}
        >
          {regularPrice}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  regularPrice: { textDecorationLine: 'line-through' },
});
