import { useRouter } from 'expo-router';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useOffers } from '@/hooks/offers/useOffers';
import { t } from '@/i18n';
import type { Coupon } from '@/services/api/types';
import { formatMoney } from '@/utils/money';

/** The offers of the shopper's store that `coupon` reduces further. */
export function CouponOffers({ coupon }: { coupon: Coupon }) {
  const router = useRouter();
  const offers = useOffers().data ?? [];
  const offerSavings = coupon.offerSavings.flatMap(({ offerId, packSavingCents }) => {
    const offer = offers.find(({ id }) => id === offerId);
    return offer && packSavingCents > 0 ? [{ offer, packSavingCents }] : [];
  });
  if (offerSavings.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('coupons.detail.offers')} isSubtle />
      <RowGroup>
        {offerSavings.map(({ offer, packSavingCents }) => (
          <Row
            key={offer.id}
            title={offer.title}
            subtitle={t('coupons.detail.offerSaving', {
              price: formatMoney(offer.offerPriceCents),
              amount: formatMoney(packSavingCents),
            })}
            subtitleColor="savings"
            onPress={() => router.dismissTo(`/offers?segment=offers&offerId=${offer.id}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
