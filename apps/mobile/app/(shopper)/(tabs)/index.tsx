import { FeaturedCoupons } from '@/components/home/FeaturedCoupons';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeSkeleton } from '@/components/home/HomeSkeleton';
import { RunningCampaigns } from '@/components/home/RunningCampaigns';
import { SavingsCard } from '@/components/home/SavingsCard';
import { RecentListCard } from '@/components/lists/RecentListCard';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { useCoupons } from '@/hooks/coupons/useCoupons';
import { useCampaigns } from '@/hooks/loyalty/useLoyalty';
import { useTotalSavedCents } from '@/hooks/savings/useSavings';
import { useRefetchActive } from '@/hooks/useRefetchActive';

export default function HomeScreen() {
  const savings = useTotalSavedCents();
  const coupons = useCoupons();
  const campaigns = useCampaigns();
  const refetch = useRefetchActive();
  // A section that fails to load is left out, and the strip reports the failure.
  const resource = { ...savings, error: savings.error ?? coupons.error ?? campaigns.error, refetch };

  return (
    <Screen resource={resource} onRefresh={refetch}>
      <HomeHeader />
      <ResourceView resource={resource} skeleton={<HomeSkeleton />}>
        {(savedCents) => (
          <>
            <SavingsCard savedCents={savedCents} />
            {coupons.data && <FeaturedCoupons coupons={coupons.data} />}
            <RunningCampaigns campaigns={campaigns.data ?? []} />
            <RecentListCard />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
