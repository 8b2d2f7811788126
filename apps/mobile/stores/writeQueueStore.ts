import { create } from 'zustand';

import type { ListItemEdit, ProfileChanges } from '@/services/api/types';

export type ItemField = 'text' | 'quantity' | 'ticked' | 'deleted';

export interface PutItemWrite {
  kind: 'putItem';
  listId: string;
  itemId: string;
  /** Without `changedFields` the edit creates the item. */
  edit: Required<Omit<ListItemEdit, 'changedFields'>> & { changedFields?: ItemField[] };
  /** Keeps a restored item at its index until the server confirms it. */
  createdAt: string;
}

/** These shapes are stored: a change needs a new format version and a migration in `queueStorage`. */
export type Write =
  | PutItemWrite
  | { kind: 'createList'; listId: string; name: string; createdAt: string }
  | { kind: 'renameList'; listId: string; name: string }
  | { kind: 'deleteList'; listId: string; name: string }
  | { kind: 'leaveList'; listId: string; name: string; userId: string }
  | { kind: 'activateCoupon'; couponId: string; title: string }
  | { kind: 'setFavourite'; recipeId: string; title: string; isFavourite: boolean }
  | { kind: 'markNotificationRead'; notificationId: string }
  | { kind: 'updateProfile'; changes: ProfileChanges };

export interface RejectedWrite {
  write: Write;
  errorCode: string;
}

export interface WriteQueueState {
  ownerId: string | null;
  /** Oldest first. A write stays here until the server has confirmed or rejected it. */
  writes: Write[];
  /** Kept until the shopper has acknowledged them. */
  rejectedWrites: RejectedWrite[];
}

export const EMPTY_WRITE_QUEUE: WriteQueueState = { ownerId: null, writes: [], rejectedWrites: [] };

/** Only `services/sync/writeQueue` changes this store. */
export const useWriteQueueStore = create<WriteQueueState>()(() => EMPTY_WRITE_QUEUE);
