import { useAddItems } from '@/hooks/lists/useAddItems';
import { useListActions } from '@/hooks/lists/useListActions';
import { useLists } from '@/hooks/lists/useLists';
import { t } from '@/i18n';
import { setRecentList } from '@/stores/listUsageStore';
import { setOfferMove, useOfferMoveStore } from '@/stores/offerMoveStore';
import { showToast } from '@/stores/toastStore';
import { buildOfferItem, findOpenOfferItem, type TargetList } from '@/utils/listItems';

import { ListPickerSheet } from './ListPickerSheet';

/** Moves the offer that `AddToListButton` has just added to another list. */
export function MoveOfferSheet() {
  const move = useOfferMoveStore((state) => state.move);
  const sourceList = useLists().data?.find(({ id }) => id === move?.sourceListId);
  const addItems = useAddItems();
  const { changeItems } = useListActions();

  function moveOffer(target: TargetList) {
    if (!move || target.id === move.sourceListId) return;
    if (target.id && findOpenOfferItem(target.items, move.offer.id)) {
      setRecentList(target.id);
      showToast({ message: t('lists.offer.alreadyOn', { name: target.name }) });
    } else if (addItems(target, [buildOfferItem(move.offer)])) {
      showToast({ message: t('lists.offer.added', { name: target.name }) });
    } else {
      return;
    }
    const sourceItem = findOpenOfferItem(sourceList?.items ?? [], move.offer.id);
    if (sourceItem) changeItems(move.sourceListId, [sourceItem], { deleted: true });
  }

  return (
    <ListPickerSheet
      isOpen={move !== null}
      selectedListId={move?.sourceListId ?? null}
      onSelect={moveOffer}
      onClose={() => setOfferMove(null)}
    />
  );
}
