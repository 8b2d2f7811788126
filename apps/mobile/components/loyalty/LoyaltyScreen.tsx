import { router } from 'expo-router';

import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useLoyaltyOverview } from '@/hooks/loyalty/useLoyaltyOverview';
import { t } from '@/i18n';
import { radii } from '@/theme/layout';
import { sortCampaigns } from '@/utils/campaignOrder';

import { BalanceCard } from './BalanceCard';
import { CampaignCard } from './CampaignCard';
import { CampaignCardSkeleton } from './CampaignCardSkeleton';
import { RewardCatalogue } from './RewardCatalogue';
import { VoucherSection } from './VoucherSection';

const showCard = () => router.dismissTo('/card');

const skeleton = (
  <>
    <Skeleton height={138} radius={radii.xl} />
    <CampaignCardSkeleton />
    <Skeleton height={18} width="30%" />
    <SkeletonRows />
  </>
);

export function LoyaltyScreen() {
  const overview = useLoyaltyOverview();
  return (
    <Screen
      header={<ScreenHeader title={t('loyalty.title')} backFallback="/" />}
      resource={overview}
      onRefresh={overview.refetch}
    >
      <ResourceView resource={overview} skeleton={skeleton}>
        {({ balance, campaigns, rewards, vouchers }) => (
          <>
            <BalanceCard balance={balance} onOpenHistory={() => router.navigate('/points')} />
            {sortCampaigns(campaigns).map((campaign) => (
              <CampaignCard key={campaign.id} campaign={campaign} />
            ))}
            <VoucherSection
              title={t('loyalty.vouchers.title')}
              action={{ label: t('loyalty.showCard'), onPress: showCard }}
              vouchers={vouchers.filter(({ state }) => state === 'issued')}
            />
            <RewardCatalogue rewards={rewards} balance={balance} onShowCard={showCard} />
            <VoucherSection
              title={t('loyalty.vouchers.pastTitle')}
              vouchers={vouchers.filter(({ state }) => state !== 'issued')}
            />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
