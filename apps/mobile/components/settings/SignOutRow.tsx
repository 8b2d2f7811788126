import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { useSignOut } from '@/hooks/settings/useAccountActions';
import { t } from '@/i18n';
import { useWriteQueueStore } from '@/stores/writeQueueStore';

export function SignOutRow() {
  const signOut = useSignOut();
  const unsentCount = useWriteQueueStore((state) => state.writes.length);
  const [isConfirming, setIsConfirming] = useState(false);
  // The queue can drain while the sheet is open.
  const hasUnsentWrites = unsentCount > 0;

  return (
    <>
      <Row
        icon="log-out-outline"
        title={t('settings.signOut.title')}
        trailing={null}
        onPress={() => (hasUnsentWrites ? setIsConfirming(true) : signOut.mutate())}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={hasUnsentWrites ? t('settings.signOut.confirmTitle') : t('settings.signOut.title')}
        message={t('settings.signOut.message', { count: unsentCount })}
        confirmLabel={hasUnsentWrites ? t('settings.signOut.confirm') : t('settings.signOut.title')}
        isDestructive={hasUnsentWrites}
        isPending={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
