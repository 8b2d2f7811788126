import { CouponCardSkeleton } from '@/components/coupons/CouponSkeletons';
import { CampaignCardSkeleton } from '@/components/loyalty/CampaignCardSkeleton';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { radii } from '@/theme/layout';

export function HomeSkeleton() {
  return (
    <>
      <Skeleton height={174} radius={radii.xl} />
      <Skeleton height={22} width="45%" />
      <CouponCardSkeleton />
      <Skeleton height={22} width="35%" />
      <CampaignCardSkeleton />
      <SkeletonRows rowCount={1} />
    </>
  );
}
