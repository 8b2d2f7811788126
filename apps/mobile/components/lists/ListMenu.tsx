import { router } from 'expo-router';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useIsOwner } from '@/hooks/lists/useIsOwner';
import { useListActions } from '@/hooks/lists/useListActions';
import { t } from '@/i18n';
import type { ShoppingList } from '@/services/api/types';
import { useSessionStore } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';

import { ListNameSheet } from './ListNameSheet';

function getRemovalTexts({ name, members }: ShoppingList, isOwner: boolean) {
  if (!isOwner) {
    return {
      label: t('lists.menu.leave'),
      title: t('lists.remove.leaveTitle', { name }),
      message: t('lists.remove.leaveMessage'),
      result: t('lists.remove.left', { name }),
    };
  }
  return {
    label: t('lists.menu.delete'),
    title: t('lists.remove.deleteTitle', { name }),
    message: t(members.length > 1 ? 'lists.remove.deleteSharedMessage' : 'lists.remove.deleteMessage'),
    result: t('lists.remove.deleted', { name }),
  };
}

interface ListMenuProps {
  list: ShoppingList;
  isOpen: boolean;
  onClose: () => void;
  /** Called after the shopper has deleted or left the list. */
  onRemoved?: () => void;
}

export function ListMenu({ list, isOpen, onClose, onRemoved }: ListMenuProps) {
  const userId = useSessionStore((state) => state.userId);
  const isOwner = useIsOwner(list);
  const { renameList, deleteList, leaveList } = useListActions();
  const [dialog, setDialog] = useState<'rename' | 'remove' | null>(null);
  const removalTexts = getRemovalTexts(list, isOwner);

  function closeDialog() {
    setDialog(null);
    onClose();
  }

  function openMembers() {
    onClose();
    router.push(`/lists/${list.id}/members`);
  }

  function removeList() {
    closeDialog();
    if (isOwner) deleteList(list);
    else if (userId) leaveList(list, userId);
    showToast({ message: removalTexts.result });
    onRemoved?.();
  }

  return (
    <>
      <Sheet isOpen={isOpen && dialog === null} title={list.name} onClose={onClose}>
        <RowGroup>
          <Row icon="create-outline" title={t('lists.menu.rename')} onPress={() => setDialog('rename')} />
          <Row
            icon="people-outline"
            title={t('lists.menu.members')}
            value={t('lists.menu.memberCount', { count: list.members.length })}
            onPress={openMembers}
          />
          <Row
            icon={isOwner ? 'trash-outline' : 'exit-outline'}
            title={removalTexts.label}
            isDanger
            trailing={null}
            onPress={() => setDialog('remove')}
          />
        </RowGroup>
      </Sheet>
      <ListNameSheet
        isOpen={dialog === 'rename'}
        title={t('lists.menu.rename')}
        submitLabel={t('common.save')}
        initialName={list.name}
        onSubmit={(name) => renameList(list.id, name)}
        onClose={closeDialog}
      />
      <ConfirmSheet
        isOpen={dialog === 'remove'}
        title={removalTexts.title}
        message={removalTexts.message}
        confirmLabel={removalTexts.label}
        isDestructive
        onConfirm={removeList}
        onClose={closeDialog}
      />
    </>
  );
}
