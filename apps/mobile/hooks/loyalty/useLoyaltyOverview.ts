import type { Resource } from '@/hooks/resource';
import type { Campaign, Reward, Voucher } from '@/services/api/types';

import { useCampaigns, usePoints, useRewards, useVouchers } from './useLoyalty';

export interface LoyaltyOverview {
  balance: number;
  campaigns: Campaign[];
  rewards: Reward[];
  vouchers: Voucher[];
}

/** The four loyalty resources as one, which is as old as its oldest part. */
export function useLoyaltyOverview(): Resource<LoyaltyOverview> {
  const points = usePoints();
  const campaigns = useCampaigns();
  const rewards = useRewards();
  const vouchers = useVouchers();
  const resources = [points, campaigns, rewards, vouchers];

  return {
    data: points.data &&
      campaigns.data &&
      rewards.data &&
      vouchers.data && {
        balance: points.data.balance,
        campaigns: campaigns.data,
        rewards: rewards.data,
        vouchers: vouchers.data,
      },
    error: resources.find(({ error }) => error)?.error ?? null,
    updatedAt: Math.min(...resources.map(({ updatedAt }) => updatedAt)),
    refetch: () => Promise.all(resources.map(({ refetch }) => refetch())),
  };
}
