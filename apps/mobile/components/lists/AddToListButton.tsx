import { BadgeButton } from '@/components/ui/BadgeButton';
import { Button } from '@/components/ui/Button';
import { useAddItems } from '@/hooks/lists/useAddItems';
import { useDeleteItems } from '@/hooks/lists/useDeleteItems';
import { useRecentList } from '@/hooks/lists/useRecentList';
import { t } from '@/i18n';
import type { Offer } from '@/services/api/types';
import { setOfferMove } from '@/stores/offerMoveStore';
import { showToast } from '@/stores/toastStore';
import { buildNewList, buildOfferItem, findOpenOfferItem } from '@/utils/listItems';

interface AddToListButtonProps {
  offer: Offer;
  variant: 'icon' | 'text' | 'filled';
  onToggled?: () => void;
}

/** Adds `offer` to the most recent list, or takes it off again if it is already open there. */
export function AddToListButton({ offer, variant, onToggled }: AddToListButtonProps) {
  const list = useRecentList() ?? buildNewList();
  const addItems = useAddItems();
  const deleteItems = useDeleteItems();
  const openItem = findOpenOfferItem(list.items, offer.id);

  function toggleOffer() {
    onToggled?.();
    if (list.id && openItem) {
      deleteItems(list.id, [openItem], t('lists.offer.removed', { name: list.name }));
      return;
    }
    const sourceListId = addItems(list, [buildOfferItem(offer)]);
    if (!sourceListId) return;
    showToast({
      message: t('lists.offer.added', { name: list.name }),
      action: { label: t('lists.offer.change'), onPress: () => setOfferMove({ offer, sourceListId }) },
    });
  }

  const label = openItem
    ? t('lists.offer.removeLabel', { title: offer.title, name: list.name })
    : t('lists.offer.addLabel', { title: offer.title });

  if (variant !== 'icon') {
    return (
      <Button
        label={openItem ? t('lists.offer.onList') : t('lists.offer.add')}
        aria-label={label}
        icon={openItem && 'checkmark'}
        variant={variant === 'filled' && !openItem ? 'filled' : 'tinted'}
        isCompact={variant === 'text'}
        onPress={toggleOffer}
      />
    );
  }
  return (
    <BadgeButton
      icon={openItem ? 'checkmark' : 'add'}
      color={openItem ? 'onPrimary' : 'primary'}
      isFilled={openItem !== undefined}
      label={label}
      onPress={toggleOffer}
    />
  );
}
