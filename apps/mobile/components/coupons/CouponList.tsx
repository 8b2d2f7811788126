import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ResourceList } from '@/components/ui/ResourceList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import {
  canActivateCoupon,
  useActivateCoupons,
  useCoupons,
  type CouponView,
} from '@/hooks/coupons/useCoupons';
import { t } from '@/i18n';
import { spacing } from '@/theme/layout';
import { isCouponUsable, sortCoupons } from '@/utils/couponOrder';
import { playSelectionHaptic } from '@/utils/haptics';

import { CouponCard } from './CouponCard';
import { CouponCardSkeleton } from './CouponSkeletons';

const SKELETON_CARD_COUNT = 4;

export function CouponList() {
  const router = useRouter();
  const coupons = useCoupons();
  const sortedCoupons = sortCoupons(coupons.data ?? []);
  const usableCoupons = sortedCoupons.filter(isCouponUsable);

  return (
    <ResourceList
      resource={coupons}
      data={sortedCoupons}
      ListHeaderComponent={usableCoupons.length > 0 ? <ActivationSummary coupons={usableCoupons} /> : null}
      renderItem={({ item, index }) => (
        <View style={styles.row}>
          {index === usableCoupons.length && <SectionHeader title={t('coupons.pastSection')} isSubtle />}
          <CouponCard coupon={item} />
        </View>
      )}
      skeleton={
        <>
          <Skeleton width="35%" height={12} style={styles.summarySkeleton} />
          {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
            <CouponCardSkeleton key={index} />
          ))}
        </>
      }
      empty={
        <EmptyState
          illustration="ticket"
          title={t('coupons.empty.title')}
          message={t('coupons.empty.message')}
          action={{
            label: t('coupons.empty.action'),
            onPress: () => router.setParams({ segment: 'offers' }),
          }}
        />
      }
    />
  );
}

function ActivationSummary({ coupons }: { coupons: CouponView[] }) {
  const activateCoupons = useActivateCoupons();
  const availableCoupons = coupons.filter(canActivateCoupon);
  const activatedCount = coupons.filter((coupon) => coupon.state === 'activated').length;

  function activateAll() {
    playSelectionHaptic();
    activateCoupons(availableCoupons);
  }

  return (
    <View style={styles.summary}>
      <SectionHeader
        isSubtle
        title={t('coupons.activatedCount', { count: activatedCount, total: coupons.length })}
        action={
          availableCoupons.length > 0 ? { label: t('coupons.activateAll'), onPress: activateAll } : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.sm, paddingBottom: 14 },
  summarySkeleton: { marginTop: spacing.md, marginBottom: spacing.xs },
  row: { gap: spacing.md, paddingBottom: spacing.md },
});
