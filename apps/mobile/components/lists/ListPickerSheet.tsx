import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useLists } from '@/hooks/lists/useLists';
import { t } from '@/i18n';
import { buildNewList, describeOpenCount, type TargetList } from '@/utils/listItems';

import { NewListSheet } from './NewListSheet';

interface ListPickerSheetProps {
  isOpen: boolean;
  selectedListId: string | null;
  /** A new list arrives without an id; `useAddItems` creates it with its first items. */
  onSelect: (list: TargetList) => void;
  onClose: () => void;
}

export function ListPickerSheet({ isOpen, selectedListId, onSelect, onClose }: ListPickerSheetProps) {
  const lists = useLists().data ?? [];
  const [isNaming, setIsNaming] = useState(false);

  function selectList(list: TargetList) {
    onSelect(list);
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && !isNaming}
        title={t('lists.picker.title')}
        onClose={onClose}
        footer={
          <Button label={t('lists.newList')} icon="add" variant="tinted" onPress={() => setIsNaming(true)} />
        }
      >
        {lists.length > 0 && (
          <RowGroup role="radiogroup" aria-label={t('lists.picker.title')}>
            {lists.map((list) => (
              <ChoiceRow
                key={list.id}
                role="radio"
                title={list.name}
                subtitle={describeOpenCount(list.items)}
                isChecked={list.id === selectedListId}
                onPress={() => selectList(list)}
              />
            ))}
          </RowGroup>
        )}
      </Sheet>
      <NewListSheet
        isOpen={isOpen && isNaming}
        onSubmit={(name) => selectList(buildNewList(name))}
        onClose={() => setIsNaming(false)}
      />
    </>
  );
}
