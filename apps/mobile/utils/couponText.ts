import { t } from '@/i18n';
import type { Coupon } from '@/services/api/types';

import { formatMoney } from './money';

/** Formats a coupon's value as `€ 1.00 off` or `20% off`. */
export function formatCouponValue({ percent, valueCents }: Coupon): string {
  return percent === null
    ? t('coupons.amountOff', { amount: formatMoney(valueCents ?? 0) })
    : t('coupons.percentOff', { percent });
}

export function formatCouponUses({ maxUsesPerUser, usesCount }: Coupon): string {
  return maxUsesPerUser === 1
    ? t('coupons.singleUse')
    : t('coupons.usesLeft', { count: Math.max(maxUsesPerUser - usesCount, 0), max: maxUsesPerUser });
}

/** Formats the minimum spend and the use limit. Beside a minimum spend, a single use goes unsaid. */
export function formatCouponConditions(coupon: Coupon): string {
  if (!coupon.minSpendCents) return formatCouponUses(coupon);
  const minSpend = t('coupons.minSpend', { amount: formatMoney(coupon.minSpendCents) });
  return coupon.maxUsesPerUser === 1 ? minSpend : `${minSpend} · ${formatCouponUses(coupon)}`;
}
