import type { Write } from '@/stores/writeQueueStore';

/** True if sending `earlier` has no effect once `later` is sent. */
export function isSupersededBy(earlier: Write, later: Write): boolean {
  if (earlier.kind === 'putItem' && later.kind === 'putItem') {
    // Edits of different fields stay apart, because each field competes with its own timestamp.
    const laterFields = later.edit.changedFields ?? [];
    const isCovered = earlier.edit.changedFields?.every((field) => laterFields.includes(field)) ?? false;
    return earlier.itemId === later.itemId && isCovered;
  }
  if (earlier.kind === 'renameList' && later.kind === 'renameList') return earlier.listId === later.listId;
  if (earlier.kind === 'activateCoupon' && later.kind === 'activateCoupon') {
    return earlier.couponId === later.couponId;
  }
  if (earlier.kind === 'setFavourite' && later.kind === 'setFavourite') {
    return earlier.recipeId === later.recipeId;
  }
  return false;
}
