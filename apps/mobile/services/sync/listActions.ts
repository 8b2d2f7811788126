import type { ListItem, ShoppingList } from '@/services/api/types';
import { createEditTimestamp } from '@/services/clock';
import { createId } from '@/services/createId';
import type { ItemField, PutItemWrite } from '@/stores/writeQueueStore';

import type { WriteQueue } from './writeQueue';

export type NewItem = Pick<ListItem, 'text' | 'quantity'> &
  Partial<Pick<ListItem, 'sourceType' | 'sourceId'>>;
export type ItemChanges = Partial<Pick<ListItem, ItemField>>;

/** Each action shows at once and goes through the write queue. The caller checks the limits of a list. */
export interface ListActions {
  /** Returns the new list's id. */
  createList: (name: string) => string;
  renameList: (listId: string, name: string) => void;
  deleteList: (list: ShoppingList) => void;
  leaveList: (list: ShoppingList, userId: string) => void;
  /** Returns false if the write queue is full. */
  addItems: (listId: string, items: NewItem[]) => boolean;
  /** Pass only the fields that the shopper changed. `{ deleted: false }` is Undo. */
  changeItems: (listId: string, items: ListItem[], changes: ItemChanges) => void;
}

function createItemWrite(listId: string, item: NewItem): PutItemWrite {
  const { text, quantity, sourceType = 'manual', sourceId = null } = item;
  const updatedAt = createEditTimestamp();
  const edit = { text, quantity, sourceType, sourceId, ticked: false, deleted: false, updatedAt };
  return { kind: 'putItem', listId, itemId: createId(), createdAt: updatedAt, edit };
}

function createChangeWrite(listId: string, item: ListItem, changes: ItemChanges): PutItemWrite {
  const { text, quantity, sourceType, sourceId, ticked, deleted } = { ...item, ...changes };
  const updatedAt = createEditTimestamp(item.updatedAt);
  const changedFields = Object.keys(changes) as ItemField[];
  const edit = { text, quantity, sourceType, sourceId, ticked, deleted, updatedAt, changedFields };
  return { kind: 'putItem', listId, itemId: item.id, createdAt: item.createdAt, edit };
}

export function createListActions(writeQueue: WriteQueue): ListActions {
  return {
    createList: (name) => {
      const listId = createId();
      writeQueue.enqueue([{ kind: 'createList', listId, name, createdAt: createEditTimestamp() }]);
      return listId;
    },
    renameList: (listId, name) => void writeQueue.enqueue([{ kind: 'renameList', listId, name }]),
    deleteList: ({ id, name }) => void writeQueue.enqueue([{ kind: 'deleteList', listId: id, name }]),
    leaveList: ({ id, name }, userId) =>
      void writeQueue.enqueue([{ kind: 'leaveList', listId: id, name, userId }]),
    addItems: (listId, items) => writeQueue.enqueue(items.map((item) => createItemWrite(listId, item))),
    changeItems: (listId, items, changes) =>
      void writeQueue.enqueue(items.map((item) => createChangeWrite(listId, item, changes))),
  };
}
