import { t } from '@/i18n';
import type { ListItem, ListMember, Offer, ShoppingList } from '@/services/api/types';

import { LIST_LIMITS } from './listLimits';
import { normalizeText, truncateText } from './text';

/** A list that items can be added to. `id` is null for one that the first addition creates. */
export type TargetList = Pick<ShoppingList, 'name' | 'items'> & { id: string | null };

export function buildNewList(name = t('lists.defaultName')): TargetList {
  return { id: null, name, items: [] };
}

export function buildOfferItem({ id, title }: Offer) {
  const text = truncateText(title.trim(), LIST_LIMITS.itemTextLength);
  return { text, quantity: null, sourceType: 'offer', sourceId: id } as const;
}

export function findOpenOfferItem(items: ListItem[], offerId: string): ListItem | undefined {
  return items.find((item) => !item.ticked && item.sourceId === offerId);
}

/** Returns a predicate for whether a text names an open item, ignoring case, accents and outer spaces. */
export function createOpenItemCheck(items: ListItem[]): (text: string) => boolean {
  const openNames = new Set(items.filter((item) => !item.ticked).map((item) => normalizeText(item.text)));
  return (text) => openNames.has(normalizeText(text));
}

/** Returns the message for the shopper if `addedCount` more items would not fit `list`. */
export function getCapacityError({ name, items }: TargetList, addedCount: number): string | undefined {
  const max = LIST_LIMITS.itemCount;
  if (items.length + addedCount <= max) return undefined;
  return items.length >= max
    ? t('lists.limits.items', { name, max })
    : t('lists.limits.itemsTogether', { name, max });
}

export function getMemberName(member: ListMember | undefined): string {
  return member?.firstName ?? t('lists.unnamedMember');
}

export function describeOpenCount(items: ListItem[]): string {
  if (items.length === 0) return t('lists.summary.noItems');
  const count = items.filter((item) => !item.ticked).length;
  return count > 0 ? t('lists.summary.toBuy', { count }) : t('lists.summary.allTicked');
}
