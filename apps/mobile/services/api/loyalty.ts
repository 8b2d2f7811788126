import { fetchItems } from './collections';
import type { SendRequest } from './transport';
import type { Campaign, PointsPage, Reward, Voucher } from './types';

export function createLoyaltyApi(send: SendRequest) {
  return {
    fetchPoints: (cursor: string | null) => send<PointsPage>({ url: '/me/points', params: { cursor } }),
    fetchCampaigns: () => fetchItems<Campaign>(send, { url: '/campaigns' }),
    fetchRewards: () => fetchItems<Reward>(send, { url: '/rewards' }),
    fetchVouchers: () => fetchItems<Voucher>(send, { url: '/me/vouchers' }),
    redeemReward: (rewardId: string, voucherId: string) =>
      send<Voucher>({ method: 'POST', url: `/rewards/${rewardId}/redeem`, data: { voucherId } }),
  };
}
