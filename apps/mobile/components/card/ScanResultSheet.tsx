import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { DiscountRow } from '@/components/savings/DiscountRow';
import { EarnedTags } from '@/components/savings/EarnedTags';
import { UnappliedCouponRow } from '@/components/savings/UnappliedCouponRow';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useBoughtItems } from '@/hooks/card/useBoughtItems';
import { useScannedReceipt } from '@/hooks/card/useScannedReceipt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n';
import type { Receipt } from '@/services/api/types';
import { dismissScanResult } from '@/stores/scanResultStore';
import { spacing } from '@/theme/layout';
import { playSuccessHaptic } from '@/utils/haptics';
import { formatMoney } from '@/utils/money';

import { BoughtItemsAction } from './BoughtItemsAction';

function getHeadline(receipt: Receipt | undefined): string {
  return receipt?.savedCents
    ? t('card.scan.saved', { amount: formatMoney(receipt.savedCents) })
    : t('card.scan.noSavings');
}

function ScanResult({ receipt }: { receipt: Receipt }) {
  const headline = getHeadline(receipt);
  useAnnouncement(headline);
  useEffect(playSuccessHaptic, [receipt.id]);
  // Coupons for products that were not bought can be many, so only the receipt lists them.
  const unappliedCoupons = receipt.unappliedCoupons.filter(
    ({ reason }) => reason !== 'product_not_in_basket',
  );

  return (
    <>
      <View style={styles.summary}>
        <IconTile icon="checkmark" tone="savings" size={64} isRound />
        <Text role="heading" variant="largeTitle" align="center">
          {headline}
        </Text>
        <EarnedTags receipt={receipt} />
      </View>
      {receipt.discounts.length + unappliedCoupons.length > 0 && (
        <RowGroup>
          {receipt.discounts.map((discount) => (
            <DiscountRow key={discount.sourceId} discount={discount} />
          ))}
          {unappliedCoupons.map((coupon) => (
            <UnappliedCouponRow key={coupon.couponId} coupon={coupon} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

/** Opens when the till reports the shopper's basket, if `isEnabled`. */
export function ScanResultSheet({ isEnabled }: { isEnabled: boolean }) {
  const router = useRouter();
  const { isLargeText } = useTheme();
  const receipt = useScannedReceipt();
  const boughtItems = useBoughtItems(receipt);

  function closeSheet(): void {
    if (receipt) dismissScanResult(receipt.id);
  }

  function openReceipt(): void {
    closeSheet();
    router.navigate(`/receipts/${receipt?.id}`);
  }

  const actions = (
    <>
      {boughtItems && <BoughtItemsAction boughtItems={boughtItems} />}
      {(!boughtItems || boughtItems.isTicked) && <Button label={t('card.scan.done')} onPress={closeSheet} />}
      <Button label={t('card.scan.viewReceipt')} variant="plain" onPress={openReceipt} />
    </>
  );

  return (
    <Sheet
      isOpen={isEnabled && receipt !== undefined}
      title={getHeadline(receipt)}
      isTitleHidden
      onClose={closeSheet}
      // With large text, pinned actions would leave no room for the result.
      footer={!isLargeText && actions}
    >
      {receipt && <ScanResult receipt={receipt} />}
      {isLargeText && actions}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm },
});
