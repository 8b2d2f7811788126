import { useState } from 'react';

import { ReplaceCardSheet } from '@/components/card/ReplaceCardSheet';
import { Row } from '@/components/ui/Row';
import { useOfflineReason } from '@/hooks/settings/useOfflineReason';
import { t } from '@/i18n';

export function CardCodeRow() {
  const offlineReason = useOfflineReason();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon="qr-code-outline"
        title={t('settings.cardCode.title')}
        subtitle={offlineReason}
        onPress={() => setIsOpen(true)}
      />
      <ReplaceCardSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
