import { router } from 'expo-router';
import { useState } from 'react';

import { ListPickerSheet } from '@/components/lists/ListPickerSheet';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { useAddItems } from '@/hooks/lists/useAddItems';
import { useLists } from '@/hooks/lists/useLists';
import { useRecentList } from '@/hooks/lists/useRecentList';
import { t } from '@/i18n';
import type { Recipe } from '@/services/api/types';
import { showToast } from '@/stores/toastStore';
import { buildNewList, createOpenItemCheck, getCapacityError, type TargetList } from '@/utils/listItems';
import { buildRecipeItems } from '@/utils/recipeScaling';
import { capitalizeText } from '@/utils/text';

interface AddIngredientsSheetProps {
  recipe: Recipe;
  servings: number;
  isOpen: boolean;
  onClose: () => void;
}

export function AddIngredientsSheet({ recipe, servings, isOpen, onClose }: AddIngredientsSheetProps) {
  const [chosenList, setChosenList] = useState<TargetList>();
  const [uncheckedTexts, setUncheckedTexts] = useState<string[]>([]);
  const [isPicking, setIsPicking] = useState(false);
  const list = useTargetList(chosenList);
  const addItems = useAddItems();

  const isOnList = createOpenItemCheck(list.items);
  const items = buildRecipeItems(recipe, servings);
  const skippedTexts = items.map(({ text }) => text).filter(isOnList);
  const missingItems = items.filter(({ text }) => !isOnList(text));
  const checkedItems = missingItems.filter(({ text }) => !uncheckedTexts.includes(text));
  const count = checkedItems.length;

  function getDisabledReason(): string | undefined {
    if (missingItems.length === 0) return t('recipes.add.allOpen', { name: list.name });
    return count === 0 ? t('recipes.add.noneSelected') : getCapacityError(list, count);
  }

  function toggleItem(text: string) {
    setUncheckedTexts((texts) =>
      texts.includes(text) ? texts.filter((other) => other !== text) : [...texts, text],
    );
  }

  function addIngredients() {
    const listId = addItems(
      list,
      checkedItems.map((item) => ({ ...item, sourceType: 'recipe', sourceId: recipe.id })),
    );
    if (!listId) return;
    const sentences = [
      t('recipes.add.added', { count, name: list.name }),
      skippedTexts.length > 0 && t('recipes.add.skipped', { names: skippedTexts.join(', ') }),
    ];
    showToast({
      message: sentences.filter(Boolean).join(' '),
      action: { label: t('recipes.add.view'), onPress: () => router.push(`/lists/${listId}`) },
    });
    setChosenList(undefined);
    setUncheckedTexts([]);
    onClose();
  }

  const selectionAction =
    count < missingItems.length
      ? { label: t('recipes.add.selectAll'), onPress: () => setUncheckedTexts([]) }
      : {
          label: t('recipes.add.selectNone'),
          onPress: () => setUncheckedTexts(items.map(({ text }) => text)),
        };

  return (
    <>
      <Sheet
        isOpen={isOpen && !isPicking}
        title={t('recipes.add.title')}
        onClose={onClose}
        footer={
          <Button
            label={t('recipes.add.submit', { count })}
            disabledReason={getDisabledReason()}
            onPress={addIngredients}
          />
        }
      >
        <RowGroup>
          <Row
            icon="list"
            title={list.name}
            subtitle={t('recipes.add.changeList')}
            subtitleColor="primary"
            onPress={() => setIsPicking(true)}
          />
        </RowGroup>
        <SectionHeader
          isSubtle
          title={t('recipes.add.forServings', { count: servings })}
          action={missingItems.length > 0 ? selectionAction : undefined}
        />
        <RowGroup>
          {missingItems.map(({ text, quantity }) => (
            <ChoiceRow
              key={text}
              role="checkbox"
              title={capitalizeText(text)}
              value={quantity ?? undefined}
              isChecked={!uncheckedTexts.includes(text)}
              onPress={() => toggleItem(text)}
            />
          ))}
          {skippedTexts.map((text) => (
            <Row
              key={text}
              title={capitalizeText(text)}
              subtitle={t('recipes.add.alreadyOpen')}
              leading={<IconTile icon="checkmark" tone="neutral" size={24} isRound />}
            />
          ))}
        </RowGroup>
      </Sheet>
      <ListPickerSheet
        isOpen={isPicking}
        selectedListId={list.id}
        onSelect={setChosenList}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

/** The current state of `chosenList`, or the default if there is no choice or its list has gone. */
function useTargetList(chosenList: TargetList | undefined): TargetList {
  const lists = useLists().data;
  const recentList = useRecentList();
  if (chosenList?.id === null) return chosenList;
  return lists?.find(({ id }) => id === chosenList?.id) ?? recentList ?? buildNewList();
}
