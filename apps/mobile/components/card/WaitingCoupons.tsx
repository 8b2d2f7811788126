import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/contexts/ThemeContext';
import { canActivateCoupon, useActivateCoupons, useCoupons } from '@/hooks/coupons/useCoupons';
import { t } from '@/i18n';
import { useConnectionStore } from '@/stores/connectionStore';
import { radii, spacing } from '@/theme/layout';
import { playSuccessHaptic } from '@/utils/haptics';

/** Offers to activate the available coupons before the scan. */
export function WaitingCoupons() {
  const styles = useStyles();
  const coupons = useCoupons().data ?? [];
  const activateCoupons = useActivateCoupons();
  const isOffline = useConnectionStore((state) => state.isOffline);
  const waitingCoupons = coupons.filter(canActivateCoupon);
  const queuedCount = coupons.filter((coupon) => coupon.isActivationQueued).length;
  const count = waitingCoupons.length + queuedCount;
  if (count === 0) return null;

  const isAllQueued = waitingCoupons.length === 0;
  const isQueuedOffline = isAllQueued && isOffline;
  const hasActiveCoupon = coupons.some((coupon) => coupon.state === 'activated');
  const waitingKey = hasActiveCoupon ? 'card.couponsWaiting' : 'card.firstCouponsWaiting';

  function activateWaitingCoupons(): void {
    activateCoupons(waitingCoupons);
    playSuccessHaptic();
  }

  return (
    <View style={styles.banner}>
      <Text color="onBrand" style={styles.message}>
        {t(isQueuedOffline ? 'card.activationQueued' : waitingKey, { count })}
      </Text>
      {!isQueuedOffline && (
        <Button
          label={t('card.activate')}
          aria-label={t('card.activateWaiting')}
          variant="onBrand"
          isCompact
          isPending={isAllQueued}
          onPress={activateWaitingCoupons}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  banner: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.brandFill,
  },
  message: { flex: isLargeText ? undefined : 1 },
}));
