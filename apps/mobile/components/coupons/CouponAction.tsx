import { useRouter } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { canActivateCoupon, useActivateCoupons, type CouponView } from '@/hooks/coupons/useCoupons';
import { t } from '@/i18n';
import { playSelectionHaptic } from '@/utils/haptics';

/** The next step for a usable coupon: activate it, then show the card. */
export function CouponAction({ coupon }: { coupon: CouponView }) {
  const router = useRouter();
  const activateCoupons = useActivateCoupons();

  if (!canActivateCoupon(coupon)) {
    return (
      <Button
        label={t('coupons.detail.showCard')}
        icon="qr-code-outline"
        variant={coupon.state === 'activated' ? 'filled' : 'tinted'}
        onPress={() => router.dismissTo('/card')}
      />
    );
  }
  return (
    <Button
      label={t('coupons.detail.activate')}
      onPress={() => {
        playSelectionHaptic();
        activateCoupons([coupon]);
      }}
    />
  );
}
