import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import type { Discount } from '@/services/api/types';
import { formatMoney } from '@/utils/money';

import { AmountRow } from './AmountRow';

export function formatDiscountTitle({ title, quantity }: Discount): string {
  return quantity === null || quantity === 1 ? title : t('savings.titleWithQuantity', { title, quantity });
}

/** A voucher without an amount is a gift that the till hands out. */
export function formatDiscountAmount({ amountCents }: Discount): string {
  return amountCents === 0 ? t('savings.gift') : formatMoney(amountCents);
}

export function DiscountRow({ discount, isVoided = false }: { discount: Discount; isVoided?: boolean }) {
  return (
    <AmountRow title={formatDiscountTitle(discount)} subtitle={t(`savings.discountType.${discount.type}`)}>
      <Text weight="semibold" color={isVoided ? 'muted' : 'savings'}>
        {formatDiscountAmount(discount)}
      </Text>
    </AmountRow>
  );
}
