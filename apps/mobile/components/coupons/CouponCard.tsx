import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { useActivateCoupons, type CouponView } from '@/hooks/coupons/useCoupons';
import { useCouponStatus } from '@/hooks/coupons/useCouponStatus';
import { t } from '@/i18n';
import { spacing } from '@/theme/layout';
import { isCouponUsable } from '@/utils/couponOrder';
import { formatCouponConditions, formatCouponValue } from '@/utils/couponText';
import { playSelectionHaptic } from '@/utils/haptics';
import { formatMoney } from '@/utils/money';

import { CouponExpiry } from './CouponExpiry';
import { CouponStatusBadge } from './CouponStatusBadge';
import { Perforation } from './Perforation';

const STUB_WIDTH = 84;
const ACTIVATE_BUTTON_WIDTH = 84;

export function CouponCard({ coupon }: { coupon: CouponView }) {
  const styles = useStyles();
  const router = useRouter();
  const { isLargeText } = useTheme();
  const status = useCouponStatus(coupon);
  const activateCoupons = useActivateCoupons();

  const value = formatCouponValue(coupon);
  const isUsable = isCouponUsable(coupon);
  const hasButton = status === 'available' || status === 'activating';
  const textColor = isUsable ? 'text' : 'muted';

  return (
    <View style={styles.ticket}>
      <Card isPadded={false} style={styles.card}>
        <Touchable onPress={() => router.navigate(`/coupons/${coupon.id}`)} style={styles.link}>
          <RemoteImage
            url={coupon.imageUrl}
            placeholderIcon="ticket-outline"
            style={[styles.image, !isUsable && styles.faded]}
          />
          <View style={styles.details}>
            <Text variant="heading" color={textColor}>
              {value}
            </Text>
            <Text weight="medium" color={textColor} numberOfLines={isLargeText ? 3 : 2}>
              {coupon.title}
            </Text>
            {isUsable && (
              <Text variant="footnote" color="muted">
                {formatCouponConditions(coupon)}
              </Text>
            )}
            <View style={styles.spacer} />
            <View style={[styles.footer, isUsable && styles.tallFooter, hasButton && styles.besideButton]}>
              {isUsable && status !== 'waiting' && <CouponExpiry validTo={coupon.validTo} />}
              <CouponStatusBadge status={status} />
              {!isUsable && coupon.savedCents > 0 && (
                <Text variant="footnote" weight="medium" color="savings">
                  {t('coupons.savedAmount', { amount: formatMoney(coupon.savedCents) })}
                </Text>
              )}
            </View>
          </View>
        </Touchable>
        {hasButton && (
          <Button
            label={t('coupons.activate')}
            aria-label={t('coupons.activateLabel', { value, title: coupon.title })}
            variant="tinted"
            isCompact
            isPending={status === 'activating'}
            onPress={() => {
              playSelectionHaptic();
              activateCoupons([coupon]);
            }}
            style={styles.button}
          />
        )}
      </Card>
      {!isLargeText && <Perforation left={STUB_WIDTH} />}
    </View>
  );
}

const useStyles = createStyles(({ fontScale, isLargeText }) => ({
  ticket: { flexGrow: 1, overflow: 'hidden' },
  card: { flexGrow: 1 },
  link: { flexGrow: 1, flexDirection: isLargeText ? 'column' : 'row' },
  image: isLargeText
    ? { width: 56, height: 56, marginTop: spacing.md, marginLeft: spacing.md }
    : { width: STUB_WIDTH, height: STUB_WIDTH, padding: 14, alignSelf: 'center' },
  faded: { opacity: 0.4 },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: isLargeText ? 'auto' : 0, padding: spacing.md },
  spacer: { flexGrow: 1, minHeight: 6 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  tallFooter: { minHeight: 36 },
  // The button is a sibling of the link, drawn over the space that the footer leaves free.
  besideButton: isLargeText ? {} : { paddingRight: ACTIVATE_BUTTON_WIDTH * fontScale },
  button: isLargeText
    ? { marginHorizontal: spacing.md, marginBottom: spacing.md }
    : { position: 'absolute', right: spacing.md, bottom: spacing.sm },
}));
