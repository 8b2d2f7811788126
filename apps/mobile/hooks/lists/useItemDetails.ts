import { useMatchIndex } from '@/hooks/matching/useMatchIndex';
import { useOffers } from '@/hooks/offers/useOffers';
import { useRecipes } from '@/hooks/recipes/useRecipes';
import { t } from '@/i18n';
import type { ListItem, ListMember } from '@/services/api/types';
import { useSessionStore } from '@/stores/sessionStore';
import { getMemberName } from '@/utils/listItems';
import { findMatch, type Match } from '@/utils/matching';

export interface ItemDetails extends Match {
  note?: string;
  tickedByName?: string;
}

/** Returns a function for what a row shows besides its text: tags and a note, or who ticked it. */
export function useItemDetails(
  members: ListMember[],
): (item: ListItem, isInOpenGroup: boolean) => ItemDetails {
  const userId = useSessionStore((state) => state.userId);
  const index = useMatchIndex();
  const areOffersLoaded = useOffers().data !== undefined;
  const recipes = useRecipes().data;

  function getTickedByName({ tickedBy }: ListItem): string | undefined {
    if (tickedBy === userId) return members.length > 1 ? t('lists.you') : undefined;
    const member = members.find((candidate) => candidate.userId === tickedBy);
    return member && getMemberName(member);
  }

  function getNote({ sourceType, sourceId }: ListItem, { offer, coupon }: Match): string | undefined {
    if (sourceType === 'offer' && !offer && areOffersLoaded) return t('lists.item.offerEnded');
    if (sourceType !== 'recipe' || offer || coupon) return undefined;
    const recipe = recipes?.find(({ id }) => id === sourceId);
    return recipe && t('lists.item.forRecipe', { title: recipe.title });
  }

  return (item, isInOpenGroup) => {
    if (!isInOpenGroup) return { offer: null, coupon: null, tickedByName: getTickedByName(item) };
    const match = findMatch(index, item);
    return { ...match, note: getNote(item, match) };
  };
}
