import { router, type Href } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/i18n';
import type { Coupon, Offer } from '@/services/api/types';
import { spacing } from '@/theme/layout';
import type { Match } from '@/utils/matching';
import { formatMoney } from '@/utils/money';

function describeOffer(offer: Offer) {
  const href: Href = { pathname: '/offers', params: { offerId: offer.id } };
  const label = t('lists.item.onOffer', { price: formatMoney(offer.offerPriceCents) });
  return { title: offer.title, href, tag: { label, tone: 'danger' } } as const;
}

function describeCoupon({ id, title, valueCents, percent, state }: Coupon) {
  const label =
    valueCents === null
      ? t('lists.item.percentCoupon', { percent: percent ?? 0 })
      : t('lists.item.fixedCoupon', { amount: formatMoney(valueCents) });
  const icon = state === 'activated' ? 'checkmark' : 'ticket-outline';
  return { title, href: `/coupons/${id}`, tag: { label, tone: 'savings', icon } } as const;
}

/** The tags of a matched offer and coupon, each of which opens its subject. The parent lays them out. */
export function MatchTags({ offer, coupon }: Match) {
  const links = [offer && describeOffer(offer), coupon && describeCoupon(coupon)];
  return links
    .filter((link) => link !== null)
    .map(({ title, href, tag }) => (
      <Touchable
        key={tag.tone}
        role="link"
        aria-label={t('lists.item.tagLabel', { tag: tag.label, title })}
        // The target does not extend upwards, where a tap is meant for the item's name.
        hitSlop={{ bottom: spacing.lg, left: spacing.xs, right: spacing.xs }}
        onPress={() => router.navigate(href)}
        style={styles.target}
      >
        <Tag {...tag} />
      </Touchable>
    ));
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xxs },
});
