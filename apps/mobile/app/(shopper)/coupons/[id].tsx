import { useLocalSearchParams, useRouter } from 'expo-router';

import { CouponAction } from '@/components/coupons/CouponAction';
import { CouponDetail } from '@/components/coupons/CouponDetail';
import { CouponDetailSkeleton } from '@/components/coupons/CouponSkeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCoupons } from '@/hooks/coupons/useCoupons';
import { t } from '@/i18n';
import { isCouponUsable } from '@/utils/couponOrder';

const COUPONS_PATH = '/offers?segment=coupons';

export default function CouponScreen() {
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const coupons = useCoupons();
  const coupon = coupons.data?.find((candidate) => candidate.id === id);

  return (
    <Screen
      header={<ScreenHeader title={t('coupons.title')} backFallback={COUPONS_PATH} />}
      footer={coupon && isCouponUsable(coupon) && <CouponAction coupon={coupon} />}
      resource={coupons}
      onRefresh={coupons.refetch}
    >
      <ResourceView resource={coupons} skeleton={<CouponDetailSkeleton />}>
        {() =>
          coupon ? (
            <CouponDetail coupon={coupon} />
          ) : (
            <EmptyState
              illustration="ticket"
              title={t('coupons.detail.missing.title')}
              message={t('coupons.detail.missing.message')}
              action={{
                label: t('coupons.detail.missing.action'),
                onPress: () => router.dismissTo(COUPONS_PATH),
              }}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
