import { useEffect, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCard } from '@/hooks/card/useCard';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { t } from '@/i18n';

import { CardHeader } from './CardHeader';
import { CardStats } from './CardStats';
import { QrPanel, useQrSize } from './QrPanel';
import { ReplaceCardSheet } from './ReplaceCardSheet';
import { ScannerReadyDisplay } from './ScannerReadyDisplay';
import { ScanResultSheet } from './ScanResultSheet';
import { WaitingCoupons } from './WaitingCoupons';

export function CardScreen() {
  const card = useCard();
  const isActive = useIsScreenActive();
  const qrSize = useQrSize();
  const [isReplacing, setIsReplacing] = useState(false);

  // Another phone may have rotated the token.
  const { refetch } = card;
  useEffect(() => {
    if (isActive) void refetch();
  }, [isActive, refetch]);

  return (
    <Screen background="brand" resource={card}>
      {isActive && <ScannerReadyDisplay />}
      <CardHeader
        trailing={
          <IconButton
            icon="refresh"
            label={t('card.replace')}
            variant="plain"
            color="onBrand"
            onPress={() => setIsReplacing(true)}
          />
        }
      />
      {card.data ? (
        <QrPanel qrPayload={card.data.qrPayload} />
      ) : (
        <Card>
          <ResourceView resource={card} skeleton={<Skeleton height={qrSize} />}>
            {() => null}
          </ResourceView>
        </Card>
      )}
      <CardStats />
      <WaitingCoupons />
      <ReplaceCardSheet isOpen={isReplacing} onClose={() => setIsReplacing(false)} />
      <ScanResultSheet isEnabled={isActive} />
    </Screen>
  );
}
