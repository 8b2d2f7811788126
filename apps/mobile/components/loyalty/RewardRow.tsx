import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import type { Reward } from '@/services/api/types';
import { formatNumber } from '@/utils/numbers';

import { formatPoints } from './formatPoints';
import { RewardTile } from './RewardTile';

interface RewardRowProps {
  reward: Reward;
  balance: number;
  onRedeem: () => void;
}

export function RewardRow({ reward, balance, onRedeem }: RewardRowProps) {
  const { title, imageUrl, pointCost } = reward;
  const cost = formatPoints(pointCost);
  const shortfall = pointCost - balance;
  return (
    <RewardTile
      title={title}
      imageUrl={imageUrl}
      trailing={
        <Button
          label={t('loyalty.rewards.redeem')}
          aria-label={t('loyalty.rewards.redeemLabel', { title })}
          variant="tinted"
          isCompact
          disabledReason={
            shortfall > 0
              ? t('loyalty.rewards.pointsMissing', { shortfall: formatPoints(shortfall) })
              : undefined
          }
          onPress={onRedeem}
        />
      }
    >
      <Text variant="footnote" color="muted">
        {shortfall > 0
          ? t('loyalty.rewards.costAndShortfall', { cost, shortfall: formatNumber(shortfall) })
          : cost}
      </Text>
    </RewardTile>
  );
}
