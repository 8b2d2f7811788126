import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { isPermanentRejection } from '@/services/api/errors';
import type { Reward, Voucher } from '@/services/api/types';
import { queryKeys } from '@/services/cache/queryKeys';
import { createId } from '@/services/createId';
import { createPersonalStore } from '@/stores/persistedStore';

/** By reward id, the voucher id of a request whose outcome is unknown. Reusing it spends the points once. */
const useUnconfirmedVoucherIds = createPersonalStore<Record<string, string | undefined>>(
  'unconfirmedVoucherIds',
  {},
);

/** A reward that awaits the shopper's confirmation. */
export interface Redemption {
  reward: Reward;
  voucherId: string;
  /** Fixed at the start, because a refetch after a lost response already shows the points as spent. */
  remainingPoints: number;
}

export function useRedemption(onRedeemed: (voucher: Voucher) => void) {
  const { api, queryClient } = useServices();
  const [redemption, setRedemption] = useState<Redemption | null>(null);

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: ({ reward, voucherId }: Redemption) => {
      useUnconfirmedVoucherIds.setState({ [reward.id]: voucherId });
      return api.redeemReward(reward.id, voucherId);
    },
    onSuccess: async (voucher, { reward }) => {
      useUnconfirmedVoucherIds.setState({ [reward.id]: undefined });
      await queryClient.invalidateQueries({ queryKey: queryKeys.loyalty });
      setRedemption((current) => (current?.voucherId === voucher.id ? null : current));
      onRedeemed(voucher);
    },
    onError: (failure, { reward }) => {
      if (isPermanentRejection(failure)) useUnconfirmedVoucherIds.setState({ [reward.id]: undefined });
      void queryClient.invalidateQueries({ queryKey: queryKeys.loyalty });
    },
  });

  function startRedemption(reward: Reward, balance: number): void {
    const unconfirmedId = useUnconfirmedVoucherIds.getState()[reward.id];
    const vouchers = queryClient.getQueryData<Voucher[]>(queryKeys.vouchers);
    // Once that voucher is on screen, another tap on Redeem asks for a second one.
    const isRetry = unconfirmedId !== undefined && !vouchers?.some(({ id }) => id === unconfirmedId);
    reset();
    setRedemption({
      reward,
      voucherId: isRetry ? unconfirmedId : createId(),
      remainingPoints: balance - reward.pointCost,
    });
  }

  return {
    redemption,
    isPending,
    error,
    startRedemption,
    confirmRedemption: () => {
      if (redemption) mutate(redemption);
    },
    cancelRedemption: () => setRedemption(null),
  };
}
