import { useRouter } from 'expo-router';

import { CampaignCard } from '@/components/loyalty/CampaignCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { t } from '@/i18n';
import type { Campaign } from '@/services/api/types';
import { sortCampaigns } from '@/utils/campaignOrder';

import { Carousel } from './Carousel';

export function RunningCampaigns({ campaigns }: { campaigns: Campaign[] }) {
  const router = useRouter();
  if (campaigns.length === 0) return null;

  const openLoyalty = () => router.navigate('/loyalty');
  return (
    <>
      <SectionHeader
        title={t('home.campaigns')}
        action={{ label: t('home.loyalty'), onPress: openLoyalty }}
      />
      <Carousel cardWidth={334}>
        {sortCampaigns(campaigns).map((campaign) => (
          <CampaignCard key={campaign.id} campaign={campaign} onPress={openLoyalty} />
        ))}
      </Carousel>
    </>
  );
}
