import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormError } from '@/components/ui/FormError';
import { useReplaceCardCode } from '@/hooks/settings/useAccountActions';
import { useOfflineReason } from '@/hooks/settings/useOfflineReason';
import { t } from '@/i18n';
import { describeError } from '@/services/api/errorMessages';
import { showToast } from '@/stores/toastStore';
import { playSuccessHaptic } from '@/utils/haptics';

interface ReplaceCardSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ReplaceCardSheet({ isOpen, onClose }: ReplaceCardSheetProps) {
  const replaceCode = useReplaceCardCode();
  const offlineReason = useOfflineReason();

  function closeSheet(): void {
    if (replaceCode.isError) replaceCode.reset();
    onClose();
  }

  function handleSuccess(): void {
    onClose();
    playSuccessHaptic();
    showToast({ message: t('settings.cardCode.replaced') });
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('settings.cardCode.confirmTitle')}
      message={t('settings.cardCode.message')}
      confirmLabel={t('settings.cardCode.confirm')}
      isPending={replaceCode.isPending}
      disabledReason={offlineReason}
      onConfirm={() => replaceCode.mutate(undefined, { onSuccess: handleSuccess })}
      onClose={closeSheet}
    >
      <FormError message={replaceCode.error ? describeError(replaceCode.error) : undefined} />
    </ConfirmSheet>
  );
}
