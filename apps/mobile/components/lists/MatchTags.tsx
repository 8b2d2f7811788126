import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/i18n';
import type { Coupon } from '@/services/api/types';
import { spacing } from '@/theme/layout';
import type { Match } from '@/utils/matching';
import { formatMoney } from '@/utils/money';

function formatCouponTag({ percent, valueCents }: Coupon): string {
  return percent === null
    ? t('lists.item.fixedCoupon', { amount: formatMoney(valueCents ?? 0) })
    : t('lists.item.percentCoupon', { percent });
}

interface MatchTagsProps extends Match {
  onOpenOffer: (offerId: string) => void;
}

/** The tags of a matched offer and coupon, each of which opens its subject. The parent lays them out. */
export function MatchTags({ offer, coupon, onOpenOffer }: MatchTagsProps) {
  return (
    <>
      {offer && (
        <TagButton
          title={offer.title}
          label={t('lists.item.onOffer', { price: formatMoney(offer.offerPriceCents) })}
          tone="danger"
          onPress={() => onOpenOffer(offer.id)}
        />
      )}
      {coupon && (
        <TagButton
          title={coupon.title}
          label={formatCouponTag(coupon)}
          tone="savings"
          icon={coupon.state === 'activated' ? 'checkmark' : 'ticket-outline'}
          onPress={() => router.navigate(`/coupons/${coupon.id}`)}
        />
      )}
    </>
  );
}

interface TagButtonProps extends ComponentProps<typeof Tag> {
  title: string;
  onPress: () => void;
}

function TagButton({ title, onPress, ...tagProps }: TagButtonProps) {
  return (
    <Touchable
      aria-label={t('lists.item.tagLabel', { tag: tagProps.label, title })}
      // The target does not extend upwards, where a tap is meant for the item's name.
      hitSlop={{ bottom: spacing.lg, left: spacing.xs, right: spacing.xs }}
      onPress={onPress}
      style={styles.target}
    >
      <Tag {...tagProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xxs },
});
