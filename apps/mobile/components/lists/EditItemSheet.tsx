import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/i18n';
import type { ListItem } from '@/services/api/types';
import { listItemSchema } from '@/utils/listSchemas';
import type { ParsedItem } from '@/utils/quantity';

interface EditItemSheetProps {
  /** The item as it was when the sheet opened; null closes the sheet. */
  item: ListItem | null;
  /** Receives only the changed fields, so that a member's concurrent edit of the other field survives. */
  onSave: (itemId: string, changes: Partial<ParsedItem>) => void;
  onDelete: (itemId: string) => void;
  onClose: () => void;
}

export function EditItemSheet({ item, onSave, onDelete, onClose }: EditItemSheetProps) {
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const initialValues = { text: item?.text ?? '', quantity: item?.quantity ?? '' };
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(listItemSchema),
    values: initialValues,
  });

  function saveItem() {
    void handleSubmit(({ text, quantity }) => {
      const changes = {
        ...(text !== initialValues.text && { text }),
        ...(quantity !== initialValues.quantity && { quantity: quantity || null }),
      };
      if (item && Object.keys(changes).length > 0) onSave(item.id, changes);
      onClose();
    })();
  }

  function deleteItem() {
    if (item) onDelete(item.id);
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={item !== null && !isDiscardOpen}
        title={t('lists.item.editTitle')}
        onClose={formState.isDirty ? () => setIsDiscardOpen(true) : onClose}
        footer={<Button label={t('common.save')} onPress={saveItem} />}
      >
        <FormField
          control={control}
          name="text"
          label={t('lists.item.textLabel')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('quantity')}
        />
        <FormField
          control={control}
          name="quantity"
          label={t('lists.item.quantityLabel')}
          placeholder={t('lists.item.quantityPlaceholder')}
          autoCapitalize="none"
          enterKeyHint="done"
          onSubmitEditing={saveItem}
        />
        <Button
          label={t('lists.item.deleteItem')}
          icon="trash-outline"
          variant="dangerOutlined"
          onPress={deleteItem}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={isDiscardOpen}
        title={t('lists.item.discardTitle')}
        message={t('lists.item.discardMessage')}
        confirmLabel={t('lists.item.discard')}
        isDestructive
        onConfirm={() => {
          setIsDiscardOpen(false);
          onClose();
        }}
        onClose={() => setIsDiscardOpen(false)}
      />
    </>
  );
}
