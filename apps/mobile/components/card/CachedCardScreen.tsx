import { Redirect } from 'expo-router';

import { BackButton } from '@/components/ui/BackButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCard } from '@/hooks/card/useCard';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { t } from '@/i18n';

import { CardHeader } from './CardHeader';
import { QrPanel } from './QrPanel';
import { ScannerReadyDisplay } from './ScannerReadyDisplay';

/** The card after the session has expired, so that nobody has to sign in at the till. */
export function CachedCardScreen() {
  const card = useCard().data;
  const isActive = useIsScreenActive();
  if (!card) return <Redirect href="/welcome" />;

  return (
    <Screen background="brand">
      {isActive && <ScannerReadyDisplay />}
      <CardHeader leading={<BackButton fallback="/welcome" />} />
      <QrPanel qrPayload={card.qrPayload} />
      <Text color="onBrandMuted" align="center">
        {t('card.cachedNote')}
      </Text>
    </Screen>
  );
}
