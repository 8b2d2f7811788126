import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isPending?: boolean;
  disabledReason?: string;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  isDestructive = false,
  isPending,
  disabledReason,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'filled'}
            isPending={isPending}
            disabledReason={disabledReason}
            onPress={onConfirm}
          />
          <Button label={t('common.cancel')} variant="plain" onPress={sheetProps.onClose} />
        </>
      }
    >
      <Text color="muted">{message}</Text>
      {children}
    </Sheet>
  );
}
