import type { PointsPage, Voucher } from '@/services/api/types';

import { buildPointsEntry, buildVoucher } from '../builders';
import type { ApiData } from '../data';
import { ApiFailure, getById, getPage, type Routes } from '../routing';

const getBalance = (data: ApiData) => data.pointsEntries.reduce((sum, entry) => sum + entry.delta, 0);

export const loyaltyRoutes: Routes = {
  'GET /me/points': (context): PointsPage => ({
    balance: getBalance(context.data),
    ...getPage(context.data.pointsEntries, context),
  }),
  'GET /campaigns': ({ data }) => ({ items: data.campaigns }),
  'GET /rewards': ({ data }) => ({ items: data.rewards }),
  'GET /me/vouchers': ({ data }) => ({ items: data.vouchers }),
  'POST /rewards/:id/redeem': ({ data, params, body }): Voucher => {
    const { voucherId } = body as { voucherId: string };
    const existingVoucher = data.vouchers.find((voucher) => voucher.id === voucherId);
    if (existingVoucher) return existingVoucher;

    const { id: rewardId, title, imageUrl, validTo, pointCost } = getById(data.rewards, params.id);
    if (getBalance(data) < pointCost) throw new ApiFailure(409, 'insufficient_points');
    const voucher = buildVoucher({ id: voucherId, rewardId, title, imageUrl, validTo });
    data.vouchers.unshift(voucher);
    data.pointsEntries.unshift(buildPointsEntry({ delta: -pointCost, reason: 'reward', title }));
    return voucher;
  },
};
