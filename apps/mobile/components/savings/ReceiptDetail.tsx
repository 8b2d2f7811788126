import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useFormatScanTime } from '@/hooks/savings/useFormatScanTime';
import { t } from '@/i18n';
import type { Receipt, ReceiptLine } from '@/services/api/types';
import { spacing } from '@/theme/layout';
import { formatMoney } from '@/utils/money';

import { AmountRow } from './AmountRow';
import { DiscountRow } from './DiscountRow';
import { EarnedTags } from './EarnedTags';
import { UnappliedCouponRow } from './UnappliedCouponRow';

function ReceiptSummaryCard({ receipt }: { receipt: Receipt }) {
  const formatScanTime = useFormatScanTime();
  return (
    <Card style={styles.summary}>
      <View style={styles.store}>
        <Text variant="subheading" align="center">
          {receipt.storeName}
        </Text>
        <Text variant="footnote" color="muted" align="center">
          {formatScanTime(receipt.scannedAt)}
        </Text>
      </View>
      {receipt.isVoided ? (
        <>
          <Tag tone="danger" label={t('savings.voided')} />
          <Text color="muted" align="center">
            {t('savings.receipt.voidedNote')}
          </Text>
        </>
      ) : (
        <>
          {receipt.savedCents > 0 && (
            <Text variant="title" color="savings" align="center">
              {t('card.scan.saved', { amount: formatMoney(receipt.savedCents) })}
            </Text>
          )}
          <EarnedTags receipt={receipt} />
        </>
      )}
    </Card>
  );
}

function LineRow({ line }: { line: ReceiptLine }) {
  const name = line.title ?? t('savings.receipt.untitledLine', { productRef: line.productRef });
  return (
    <AmountRow
      title={
        line.quantity === 1 ? name : t('savings.titleWithQuantity', { title: name, quantity: line.quantity })
      }
      subtitle={line.isEligible ? undefined : t('savings.receipt.ineligible')}
      isTitleTruncated={false}
    >
      <View style={styles.prices}>
        {line.payableCents !== line.amountCents && (
          <Text variant="footnote" color="muted" style={styles.struck}>
            {formatMoney(line.amountCents)}
          </Text>
        )}
        <Text>{formatMoney(line.payableCents)}</Text>
      </View>
    </AmountRow>
  );
}

function ReceiptTotals({ receipt }: { receipt: Receipt }) {
  return (
    <Card isPadded={false}>
      <AmountRow title={t('savings.receipt.subtotal')}>
        <Text>{formatMoney(receipt.totalCents)}</Text>
      </AmountRow>
      {receipt.savedCents > 0 && (
        <AmountRow title={t('savings.receipt.saved')}>
          <Text color="savings">{formatMoney(-receipt.savedCents)}</Text>
        </AmountRow>
      )}
      {receipt.voucherCents > 0 && (
        <AmountRow title={t('savings.receipt.vouchers')}>
          <Text color="savings">{formatMoney(-receipt.voucherCents)}</Text>
        </AmountRow>
      )}
      <Divider />
      <AmountRow title={t('savings.receipt.paid')}>
        <Text variant="subheading">{formatMoney(receipt.payableCents)}</Text>
      </AmountRow>
    </Card>
  );
}

export function ReceiptDetail({ receipt }: { receipt: Receipt }) {
  return (
    <>
      <ReceiptSummaryCard receipt={receipt} />
      {receipt.discounts.length > 0 && (
        <>
          <SectionHeader
            title={t(receipt.isVoided ? 'savings.receipt.voidedDiscounts' : 'savings.receipt.discounts')}
            isSubtle
          />
          <RowGroup>
            {receipt.discounts.map((discount) => (
              <DiscountRow key={discount.sourceId} discount={discount} isVoided={receipt.isVoided} />
            ))}
          </RowGroup>
        </>
      )}
      {!receipt.isVoided && receipt.unappliedCoupons.length > 0 && (
        <>
          <SectionHeader title={t('savings.unapplied.title')} isSubtle />
          <RowGroup>
            {receipt.unappliedCoupons.map((coupon) => (
              <UnappliedCouponRow key={coupon.couponId} coupon={coupon} />
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeader title={t('savings.receipt.lines')} isSubtle />
      <RowGroup>
        {receipt.lines.map((line, index) => (
          <LineRow key={index} line={line} />
        ))}
      </RowGroup>
      <ReceiptTotals receipt={receipt} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm },
  store: { alignSelf: 'stretch' },
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  struck: { textDecorationLine: 'line-through' },
});
