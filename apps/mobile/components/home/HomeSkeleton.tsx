import { Skeleton } from '@/components/ui/Skeleton';
import { radii } from '@/theme/layout';

export function HomeSkeleton() {
  return (
    <>
      <Skeleton height={174} radius={radii.xl} />
      <Skeleton height={22} width="45%" />
      <Skeleton height={132} />
      <Skeleton height={22} width="35%" />
      <Skeleton height={110} />
      <Skeleton height={66} />
    </>
  );
}
