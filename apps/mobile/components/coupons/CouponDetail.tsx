import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import type { CouponView } from '@/hooks/coupons/useCoupons';
import { useCouponStatus } from '@/hooks/coupons/useCouponStatus';
import { t } from '@/i18n';
import { radii, spacing } from '@/theme/layout';
import { isCouponUsable } from '@/utils/couponOrder';
import { formatCouponUses, formatCouponValue } from '@/utils/couponText';
import { formatDateRange, formatShortDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { CouponExpiry } from './CouponExpiry';
import { CouponOffers } from './CouponOffers';
import { CouponStatusBadge } from './CouponStatusBadge';

export function CouponDetail({ coupon }: { coupon: CouponView }) {
  const { productRefs, minSpendCents, validFrom, validTo } = coupon;
  return (
    <>
      <CouponSummary coupon={coupon} />
      <CouponSavingsBadge savedCents={coupon.savedCents} />
      <SectionHeader title={t('coupons.detail.conditions')} isSubtle />
      <RowGroup>
        <Row
          title={t('coupons.detail.appliesTo')}
          value={t('coupons.detail.productCount', { count: productRefs.length })}
        />
        {minSpendCents ? (
          <Row title={t('coupons.detail.minSpend')} value={formatMoney(minSpendCents)} />
        ) : null}
        {coupon.state !== 'expired' && (
          <Row title={t('coupons.detail.uses')} value={formatCouponUses(coupon)} />
        )}
        <Row title={t('coupons.detail.valid')} value={formatDateRange(validFrom, validTo)} />
      </RowGroup>
      {isCouponUsable(coupon) && <CouponOffers coupon={coupon} />}
    </>
  );
}

function CouponSummary({ coupon }: { coupon: CouponView }) {
  const styles = useStyles();
  const status = useCouponStatus(coupon);
  const isUsable = isCouponUsable(coupon);
  const textColor = isUsable ? 'text' : 'muted';
  return (
    <Card style={styles.summary}>
      <RemoteImage
        url={coupon.imageUrl}
        placeholderIcon="ticket-outline"
        style={[styles.image, !isUsable && styles.faded]}
      />
      <View style={styles.titles}>
        <Text role="heading" variant="largeTitle" color={textColor} align="center">
          {formatCouponValue(coupon)}
        </Text>
        <Text variant="subheading" weight="medium" color={textColor} align="center">
          {coupon.title}
        </Text>
      </View>
      <View style={styles.badges}>
        {isUsable && <CouponExpiry validTo={coupon.validTo} />}
        <CouponStatusBadge status={status} />
      </View>
      <Text variant="footnote" color="muted" align="center" style={styles.titles}>
        {status === 'expired'
          ? t('coupons.detail.guidance.expired', { date: formatShortDate(coupon.validTo) })
          : t(`coupons.detail.guidance.${status === 'activating' ? 'available' : status}`)}
      </Text>
    </Card>
  );
}

function CouponSavingsBadge({ savedCents }: { savedCents: number }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isUsed = savedCents > 0;
  return (
    <Card accessible style={[styles.savings, isUsed && styles.usedSavings]}>
      {!isLargeText && (
        <IconTile icon="wallet-outline" tone={isUsed ? 'savings' : 'neutral'} size={44} isRound />
      )}
      <View style={styles.savingsText}>
        <Text variant="footnote" color="muted">
          {t('coupons.detail.savings')}
        </Text>
        <Text variant="subheading" color={isUsed ? 'savings' : 'text'}>
          {isUsed
            ? t('coupons.savedAmount', { amount: formatMoney(savedCents) })
            : t('coupons.detail.notYetUsed')}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: { gap: spacing.md, padding: spacing.sm, paddingBottom: spacing.lg },
  image: { height: 128, padding: spacing.lg, borderRadius: radii.md, backgroundColor: colors.fill },
  faded: { opacity: 0.4 },
  titles: { paddingHorizontal: spacing.sm },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  savings: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  usedSavings: { backgroundColor: colors.savingsTint, borderColor: colors.savingsTint },
  savingsText: { flex: 1 },
}));
