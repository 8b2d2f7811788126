import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { useCard } from '@/hooks/card/useCard';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { t } from '@/i18n';
import { radii } from '@/theme/layout';

import { CardHeader } from './CardHeader';
import { CardStats } from './CardStats';
import { QrPanel, QrPanelSkeleton } from './QrPanel';
import { ReplaceCardSheet } from './ReplaceCardSheet';
import { ScannerReadyDisplay } from './ScannerReadyDisplay';
import { ScanResultSheet } from './ScanResultSheet';
import { WaitingCoupons } from './WaitingCoupons';

export function CardScreen() {
  const card = useCard();
  const isActive = useIsScreenActive();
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
          card.data && (
            <IconButton
              icon="refresh"
              label={t('card.replace')}
              variant="plain"
              color="onBrand"
              onPress={() => setIsReplacing(true)}
            />
          )
        }
      />
      {card.data ? (
        <QrPanel qrPayload={card.data.qrPayload} />
      ) : (
        <Card style={styles.placeholder}>
          <ResourceView resource={card} skeleton={<QrPanelSkeleton />}>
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

const styles = StyleSheet.create({
  placeholder: { borderRadius: radii.xl },
});
