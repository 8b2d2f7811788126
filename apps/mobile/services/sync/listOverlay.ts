import type { ListItem, ShoppingList } from '@/services/api/types';
import type { PutItemWrite, Write } from '@/stores/writeQueueStore';
import { compareStrings } from '@/utils/text';

export interface ListItemView extends ListItem {
  /** Set while the item has an edit in the write queue. */
  isUnsent?: true;
}

/** A list as the screen shows it: the server's copy with the queued writes on top, without deleted items. */
export interface ListView extends ShoppingList {
  items: ListItemView[];
  /** Set until the server has confirmed the list's creation. */
  isUnsent?: true;
}

function applyItemWrite(
  item: ListItemView | undefined,
  { itemId, createdAt, edit: { changedFields, ...edit } }: PutItemWrite,
  userId: string,
): ListItemView | undefined {
  const authorship = { updatedAt: edit.updatedAt, updatedBy: userId, isUnsent: true } as const;
  const tickedBy = edit.ticked ? userId : null;
  if (!item) {
    // Only a creation or an Undo makes an item appear. Any other edit is of one that a member has deleted.
    const isCreatedOrRestored = !changedFields || changedFields.includes('deleted');
    return isCreatedOrRestored
      ? { ...edit, ...authorship, id: itemId, createdAt, tickedBy, revision: 0 }
      : undefined;
  }
  // The server already has this creation, and perhaps later edits by other members.
  if (!changedFields) return item;
  return {
    ...item,
    ...authorship,
    ...Object.fromEntries(changedFields.map((field) => [field, edit[field]])),
    ...(changedFields.includes('ticked') && { tickedBy }),
  };
}

function applyItemWrites(list: ListView, writes: Write[], userId: string): ListView {
  const itemsById = new Map(list.items.map((item) => [item.id, item]));
  let { updatedAt } = list;
  for (const write of writes) {
    if (write.kind !== 'putItem' || write.listId !== list.id) continue;
    const item = applyItemWrite(itemsById.get(write.itemId), write, userId);
    if (item) itemsById.set(item.id, item);
    updatedAt = write.edit.updatedAt;
  }
  const items = [...itemsById.values()]
    .filter((item) => !item.deleted)
    .map((item) => ({ item, createdTime: Date.parse(item.createdAt) }))
    .sort((a, b) => a.createdTime - b.createdTime || compareStrings(a.item.id, b.item.id))
    .map(({ item }) => item);
  return { ...list, updatedAt, items };
}

/** Returns the lists in the order of their creation. An item without a queued edit keeps its identity. */
export function applyListWrites(serverLists: ShoppingList[], writes: Write[], userId: string): ListView[] {
  const listsById = new Map<string, ListView>(serverLists.map((list) => [list.id, list]));
  for (const write of writes) {
    if (!('listId' in write)) continue;
    const list = listsById.get(write.listId);
    if (write.kind === 'createList' && !list) {
      listsById.set(write.listId, {
        id: write.listId,
        name: write.name,
        ownerId: userId,
        createdAt: write.createdAt,
        updatedAt: write.createdAt,
        revision: 0,
        members: [{ userId, firstName: null, role: 'owner' }],
        items: [],
        isUnsent: true,
      });
    } else if (write.kind === 'renameList' && list) {
      listsById.set(list.id, { ...list, name: write.name });
    } else if (write.kind === 'deleteList' || write.kind === 'leaveList') {
      listsById.delete(write.listId);
    }
  }
  return [...listsById.values()]
    .map((list) => applyItemWrites(list, writes, userId))
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}
