import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/contexts/ThemeContext';
import {
  canActivateCoupon,
  useActivateCoupons,
  useCoupons,
  type CouponView,
} from '@/hooks/coupons/useCoupons';
import { useSavingsEstimate } from '@/hooks/matching/useSavingsEstimate';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { t } from '@/i18n';
import type { ListItem } from '@/services/api/types';
import { radii, spacing } from '@/theme/layout';
import { playSuccessHaptic } from '@/utils/haptics';
import { formatMoney } from '@/utils/money';

function describeCoupons(coupons: CouponView[]): string | null {
  const inactiveCount = coupons.filter(canActivateCoupon).length;
  if (inactiveCount > 0) return t('lists.estimate.couponsToActivate', { count: inactiveCount });
  const queuedCount = coupons.filter((coupon) => coupon.isActivationQueued).length;
  if (queuedCount > 0) return t('lists.estimate.couponsWaiting', { count: queuedCount });
  return coupons.length > 0 ? t('lists.estimate.couponsActivated', { count: coupons.length }) : null;
}

/** The estimated saving on `items`, with one tap to activate their coupons. */
export function EstimateBanner({ items }: { items: ListItem[] }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { savingCents, offerCount, couponIds } = useSavingsEstimate(items);
  const coupons = (useCoupons().data ?? []).filter(({ id }) => couponIds.includes(id));
  const activateCoupons = useActivateCoupons();
  if (offerCount === 0 && coupons.length === 0) return null;

  const inactiveCoupons = coupons.filter(canActivateCoupon);
  const details = [
    offerCount > 0 && t('lists.estimate.offers', { count: offerCount }),
    describeCoupons(coupons),
  ];

  return (
    <View style={styles.banner}>
      <View accessible aria-live="polite" style={styles.texts}>
        <Text weight="semibold" color="savings">
          {savingCents > 0
            ? t('lists.estimate.title', { amount: formatMoney(savingCents) })
            : t('lists.estimate.titleWithoutAmount')}
        </Text>
        <Text variant={isNarrow ? 'caption' : 'footnote'} color="savings">
          {details.filter(Boolean).join(isNarrow ? '\n' : ' · ')}
        </Text>
      </View>
      {inactiveCoupons.length > 0 && (
        <Button
          label={t('lists.estimate.activate')}
          aria-label={t('lists.estimate.activateLabel', { count: inactiveCoupons.length })}
          variant="onSavings"
          isCompact
          onPress={() => {
            activateCoupons(inactiveCoupons);
            playSuccessHaptic();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  banner: {
    minHeight: 60,
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.savingsTint,
  },
  texts: isLargeText ? {} : { flex: 1 },
}));
