import { Tag } from '@/components/ui/Tag';
import { t } from '@/i18n';
import type { UnappliedCoupon } from '@/services/api/types';
import { formatMoney } from '@/utils/money';

import { AmountRow } from './AmountRow';

function describeReason({ reason, shortfallCents, minSpendCents }: UnappliedCoupon): string {
  if (!shortfallCents || !minSpendCents) return t(`savings.unapplied.${reason}`);
  return t('savings.unapplied.shortOf', {
    shortfall: formatMoney(shortfallCents),
    minSpend: formatMoney(minSpendCents),
  });
}

export function UnappliedCouponRow({ coupon }: { coupon: UnappliedCoupon }) {
  return (
    <AmountRow title={coupon.title} subtitle={describeReason(coupon)}>
      <Tag label={t('savings.unapplied.kept')} />
    </AmountRow>
  );
}
