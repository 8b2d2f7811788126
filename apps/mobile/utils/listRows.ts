import type { ListItem } from '@/services/api/types';

export type ListRow<Item> =
  | { type: 'openHeader' | 'tickedHeader'; key: string; count: number }
  | { type: 'allTicked'; key: string }
  | { type: 'item'; key: string; item: Item; isInOpenGroup: boolean; isFirst: boolean; isLast: boolean };

function buildItemRows<Item extends ListItem>(items: Item[], isInOpenGroup: boolean): ListRow<Item>[] {
  return items.map((item, index) => ({
    type: 'item',
    key: item.id,
    item,
    isInOpenGroup,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

/** Flattens the open and the ticked group, with their headers, for a virtualised list. */
export function buildListRows<Item extends ListItem>(
  openItems: Item[],
  tickedItems: Item[],
): ListRow<Item>[] {
  const rows: ListRow<Item>[] = [];
  if (openItems.length > 0) rows.push({ type: 'openHeader', key: 'openHeader', count: openItems.length });
  else if (tickedItems.length > 0) rows.push({ type: 'allTicked', key: 'allTicked' });
  rows.push(...buildItemRows(openItems, true));
  if (tickedItems.length > 0)
    rows.push({ type: 'tickedHeader', key: 'tickedHeader', count: tickedItems.length });
  return [...rows, ...buildItemRows(tickedItems, false)];
}
