import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useRedemption } from '@/hooks/loyalty/useRedemption';
import { t } from '@/i18n';
import type { Reward, Voucher } from '@/services/api/types';
import { showToast } from '@/stores/toastStore';
import { playSuccessHaptic } from '@/utils/haptics';

import { RedemptionSheet } from './RedemptionSheet';
import { RewardRow } from './RewardRow';

interface RewardCatalogueProps {
  rewards: Reward[];
  balance: number;
  onShowCard: () => void;
}

export function RewardCatalogue({ rewards, balance, onShowCard }: RewardCatalogueProps) {
  const showCardAction = { label: t('loyalty.showCard'), onPress: onShowCard };

  function announceVoucher({ title }: Voucher): void {
    playSuccessHaptic();
    showToast({ message: t('loyalty.redeem.success', { title }), action: showCardAction });
  }

  const { redemption, isPending, error, startRedemption, confirmRedemption, cancelRedemption } =
    useRedemption(announceVoucher);

  return (
    <>
      {rewards.length === 0 ? (
        <EmptyState
          illustration="ticket"
          title={t('loyalty.rewards.emptyTitle')}
          message={t('loyalty.rewards.emptyMessage')}
          action={showCardAction}
        />
      ) : (
        <>
          <SectionHeader title={t('loyalty.rewards.title')} />
          <RowGroup>
            {rewards.map((reward) => (
              <RewardRow
                key={reward.id}
                reward={reward}
                balance={balance}
                onRedeem={() => startRedemption(reward, balance)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <RedemptionSheet
        redemption={redemption}
        isPending={isPending}
        error={error}
        onConfirm={confirmRedemption}
        onClose={cancelRedemption}
      />
    </>
  );
}
