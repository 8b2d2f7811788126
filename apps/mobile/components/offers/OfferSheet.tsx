import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AddToListButton } from '@/components/lists/AddToListButton';
import { Button } from '@/components/ui/Button';
import { ResourceView } from '@/components/ui/ResourceView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useCoupons } from '@/hooks/coupons/useCoupons';
import { useOffers } from '@/hooks/offers/useOffers';
import { t } from '@/i18n';
import type { Offer } from '@/services/api/types';
import { spacing } from '@/theme/layout';
import { isCouponUsable } from '@/utils/couponOrder';
import { formatCouponConditions, formatCouponValue } from '@/utils/couponText';
import { formatDateRange } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { formatPackSummary } from '@/utils/offerText';

import { OfferPicture } from './OfferPicture';
import { OfferPrice } from './OfferPrice';
import { OfferSkeleton } from './OfferSkeletons';

const PICTURE_HEIGHT = 184;
/** For a placeholder, and for large text. */
const SMALL_PICTURE_HEIGHT = 96;
/** A longer title gets smaller type, so that the price stays in view. */
const LONG_TITLE_LENGTH = 60;

interface OfferSheetProps {
  /** The sheet is closed while this is undefined. */
  offerId: string | undefined;
  /** False where the sheet opens from a list item, which adding the offer would duplicate. */
  canAddToList?: boolean;
  onClose: () => void;
}

export function OfferSheet({ offerId, canAddToList = true, onClose }: OfferSheetProps) {
  const offers = useOffers();
  const offer = offers.data?.find(({ id }) => id === offerId);
  const hasEnded = offers.data !== undefined && !offer;
  return (
    <Sheet
      title={offer?.title ?? t(hasEnded ? 'offers.ended.title' : 'offers.sheetTitle')}
      isTitleHidden={offer !== undefined}
      isOpen={offerId !== undefined}
      onClose={onClose}
      footer={
        offer
          ? canAddToList && <AddToListButton offer={offer} variant="filled" onToggled={onClose} />
          : hasEnded && <Button label={t('offers.ended.action')} onPress={onClose} />
      }
    >
      <ResourceView resource={offers} skeleton={<OfferSkeleton pictureHeight={PICTURE_HEIGHT} />}>
        {() =>
          offer ? (
            <OfferDetail offer={offer} onClose={onClose} />
          ) : (
            <Text color="muted">{t('offers.ended.message')}</Text>
          )
        }
      </ResourceView>
    </Sheet>
  );
}

function OfferDetail({ offer, onClose }: { offer: Offer; onClose: () => void }) {
  const router = useRouter();
  const { isLargeText } = useTheme();
  const pictureHeight = isLargeText || offer.imageUrl === null ? SMALL_PICTURE_HEIGHT : PICTURE_HEIGHT;
  const coupons = (useCoupons().data ?? []).filter(
    (coupon) => isCouponUsable(coupon) && coupon.productRefs.includes(offer.productRef),
  );

  return (
    <>
      <OfferPicture offer={offer} height={pictureHeight} />
      <View>
        <Text
          role="heading"
          variant={offer.title.length > LONG_TITLE_LENGTH ? 'body' : 'heading'}
          weight="semibold"
        >
          {offer.title}
        </Text>
        <Text color="muted">{formatPackSummary(offer)}</Text>
        <View style={styles.priceRow}>
          <OfferPrice offer={offer} isLarge />
          {offer.savingCents > 0 && (
            <Tag tone="savings" label={t('offers.saving', { amount: formatMoney(offer.savingCents) })} />
          )}
        </View>
        <Text variant="footnote" color="muted">
          {t('offers.howItWorks', { period: formatDateRange(offer.validFrom, offer.validTo) })}
        </Text>
      </View>
      {coupons.length > 0 && (
        <RowGroup>
          {coupons.map((coupon) => (
            <Row
              key={coupon.id}
              icon="ticket-outline"
              title={t('offers.extraCoupon', { value: formatCouponValue(coupon) })}
              subtitle={
                coupon.state === 'activated' ? t('coupons.states.activated') : formatCouponConditions(coupon)
              }
              onPress={() => {
                onClose();
                router.navigate(`/coupons/${coupon.id}`);
              }}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginVertical: spacing.xs,
  },
});
