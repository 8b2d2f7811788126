import { useCallback } from 'react';

import { t } from '@/i18n';
import type { ListItem } from '@/services/api/types';
import { showToast } from '@/stores/toastStore';
import { playSelectionHaptic } from '@/utils/haptics';

import { useListActions } from './useListActions';

/** Returns a function that deletes `items` and shows `message` with Undo. */
export function useDeleteItems(): (listId: string, items: ListItem[], message: string) => void {
  const { changeItems } = useListActions();
  return useCallback(
    (listId, items, message) => {
      changeItems(listId, items, { deleted: true });
      playSelectionHaptic();
      showToast({
        message,
        action: { label: t('common.undo'), onPress: () => changeItems(listId, items, { deleted: false }) },
      });
    },
    [changeItems],
  );
}
