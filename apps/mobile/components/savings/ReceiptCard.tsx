import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { useFormatScanTime } from '@/hooks/savings/useFormatScanTime';
import { t } from '@/i18n';
import type { ReceiptSummary } from '@/services/api/types';
import { spacing } from '@/theme/layout';
import { formatMoney } from '@/utils/money';

import { formatDiscountAmount, formatDiscountTitle } from './DiscountRow';

const MAX_LISTED_DISCOUNTS = 4;

/** One till transaction with its redemptions. Vouchers are not savings, so only the receipt shows them. */
export function ReceiptCard({ receipt }: { receipt: ReceiptSummary }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const router = useRouter();
  const formatScanTime = useFormatScanTime();
  const redemptions = receipt.isVoided ? [] : receipt.discounts.filter(({ type }) => type !== 'voucher');
  const unlistedCount = redemptions.length - MAX_LISTED_DISCOUNTS;

  return (
    <Touchable onPress={() => router.navigate(`/receipts/${receipt.id}`)}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <View style={[styles.line, styles.fill]}>
            <View style={styles.title}>
              <Text weight="medium">{receipt.storeName}</Text>
              <Text variant="footnote" color="muted">
                {formatScanTime(receipt.scannedAt)}
              </Text>
            </View>
            {receipt.isVoided ? (
              <Tag tone="danger" label={t('savings.voided')} />
            ) : (
              <View style={styles.amount}>
                <Text variant="subheading" color={receipt.savedCents > 0 ? 'savings' : 'muted'}>
                  {formatMoney(receipt.savedCents)}
                </Text>
                <Text variant="caption" color="muted">
                  {t('savings.saved')}
                </Text>
              </View>
            )}
          </View>
          <Icon name="chevron-forward" size={18} color="muted" />
        </View>
        {redemptions.length > 0 && <Divider />}
        {redemptions.slice(0, MAX_LISTED_DISCOUNTS).map((discount) => (
          <View key={discount.sourceId} style={styles.line}>
            <Text variant="footnote" numberOfLines={isLargeText ? 3 : 1} style={styles.title}>
              {formatDiscountTitle(discount)}
            </Text>
            <Text variant="footnote" color="muted">
              {formatDiscountAmount(discount)}
            </Text>
          </View>
        ))}
        {unlistedCount > 0 && (
          <Text variant="footnote" weight="medium" color="primary">
            {t('savings.moreDiscounts', { count: unlistedCount })}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xxs },
  amount: isLargeText
    ? { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm }
    : { alignItems: 'flex-end' },
  fill: { flex: 1 },
  line: isLargeText ? {} : { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: isLargeText ? {} : { flex: 1 },
}));
