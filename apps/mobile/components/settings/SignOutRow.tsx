import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { useSignOut } from '@/hooks/settings/useAccountActions';
import { t } from '@/i18n';
import { useWriteQueueStore } from '@/stores/writeQueueStore';

/** Always asks, because signing out erases the card from the phone, and signing in needs a connection. */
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
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={hasUnsentWrites ? t('settings.signOut.unsentTitle') : t('settings.signOut.confirmTitle')}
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
