import { useServices } from '@/contexts/ServicesContext';
import { usePagedResource, useResource, type PagedResource, type Resource } from '@/hooks/resource';
import { useToday } from '@/hooks/useToday';
import type { Campaign, PointsPage, Reward, Voucher } from '@/services/api/types';
import { queryKeys } from '@/services/cache/queryKeys';
import { isValidOn } from '@/utils/dates';

// A cached copy can be days old, so each hook applies today's date again.

export function usePoints(): PagedResource<PointsPage> {
  const { api } = useServices();
  return usePagedResource(queryKeys.points, api.fetchPoints);
}

export function useCampaigns(): Resource<Campaign[]> {
  const { api } = useServices();
  const today = useToday();
  const campaigns = useResource({ queryKey: queryKeys.campaigns, queryFn: api.fetchCampaigns });
  return { ...campaigns, data: campaigns.data?.filter((campaign) => isValidOn(campaign, today)) };
}

export function useRewards(): Resource<Reward[]> {
  const { api } = useServices();
  const today = useToday();
  const rewards = useResource({ queryKey: queryKeys.rewards, queryFn: api.fetchRewards });
  return { ...rewards, data: rewards.data?.filter((reward) => today <= reward.validTo) };
}

export function useVouchers(): Resource<Voucher[]> {
  const { api } = useServices();
  const today = useToday();
  const vouchers = useResource({ queryKey: queryKeys.vouchers, queryFn: api.fetchVouchers });
  const data = vouchers.data?.map((voucher): Voucher =>
    voucher.state === 'issued' && voucher.validTo < today ? { ...voucher, state: 'expired' } : voucher,
  );
  return { ...vouchers, data };
}
