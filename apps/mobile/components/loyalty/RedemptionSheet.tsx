import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Redemption } from '@/hooks/loyalty/useRedemption';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n';
import { describeError } from '@/services/api/errorMessages';
import { isPermanentRejection } from '@/services/api/errors';
import type { Reward } from '@/services/api/types';
import { useConnectionStore } from '@/stores/connectionStore';
import { formatFullDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { formatPoints } from './formatPoints';
import { RewardTile } from './RewardTile';

function describeUse({ productRef, valueCents }: Reward): string {
  if (valueCents !== null) return t('loyalty.redeem.valueHint', { amount: formatMoney(valueCents) });
  return productRef === null ? t('loyalty.redeem.giftHint') : t('loyalty.redeem.productHint');
}

function describeFailure(error: unknown): string | undefined {
  if (!error) return undefined;
  return isPermanentRejection(error) ? describeError(error) : t('loyalty.redeem.unconfirmed');
}

interface RedemptionSheetProps {
  redemption: Redemption | null;
  isPending: boolean;
  error: unknown;
  onConfirm: () => void;
  onClose: () => void;
}

export function RedemptionSheet({ redemption, isPending, error, onConfirm, onClose }: RedemptionSheetProps) {
  const isOffline = useConnectionStore((state) => state.isOffline);
  const failure = describeFailure(error);
  useAnnouncement(failure);

  const footer = redemption && (
    <>
      {!isPermanentRejection(error) && (
        <Button
          label={
            error
              ? t('common.retry')
              : t('loyalty.redeem.confirm', { cost: formatPoints(redemption.reward.pointCost) })
          }
          isPending={isPending}
          disabledReason={isOffline ? t('loyalty.redeem.needsConnection') : undefined}
          onPress={onConfirm}
        />
      )}
      <Button label={t('common.cancel')} variant="plain" onPress={onClose} />
    </>
  );

  return (
    <Sheet isOpen={redemption !== null} title={t('loyalty.redeem.title')} footer={footer} onClose={onClose}>
      {failure && (
        <Text role="alert" color="danger">
          {failure}
        </Text>
      )}
      {redemption && (
        <RowGroup>
          <RewardTile title={redemption.reward.title} imageUrl={redemption.reward.imageUrl}>
            <Text variant="footnote" color="muted">
              {describeUse(redemption.reward)}
            </Text>
          </RewardTile>
          <Row title={t('loyalty.redeem.useBy')} value={formatFullDate(redemption.reward.validTo)} />
          <Row title={t('loyalty.redeem.balanceAfter')} value={formatPoints(redemption.remainingPoints)} />
        </RowGroup>
      )}
    </Sheet>
  );
}
