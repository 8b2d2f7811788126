import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Api } from '@/services/api';
import { hasErrorStatus, isPermanentRejection } from '@/services/api/errors';
import type { Coupon, NotificationPage, Profile } from '@/services/api/types';
import { cacheItem, cacheList, uncacheList } from '@/services/cache/listCache';
import { updateCachedData } from '@/services/cache/queryClient';
import { queryKeys } from '@/services/cache/queryKeys';
import type { Write } from '@/stores/writeQueueStore';

import { applyReadMarks } from './notificationOverlay';

/** A repeated removal answers 404, which is the state that the shopper asked for. */
function ignoreNotFound(error: unknown): void {
  if (!hasErrorStatus(error, 404)) throw error;
}

/** The resource whose outdated copy can make the server reject `write`. */
function getSourceQueryKey(write: Write): QueryKey {
  if (write.kind === 'activateCoupon') return queryKeys.coupons;
  if (write.kind === 'setFavourite') return queryKeys.recipes;
  if (write.kind === 'markNotificationRead') return queryKeys.notifications;
  return write.kind === 'updateProfile' ? queryKeys.stores : queryKeys.lists;
}

/** Returns the function that sends one write and puts the server's answer into the cache. */
export function createWriteSender(api: Api, queryClient: QueryClient): (write: Write) => Promise<void> {
  async function sendAndCache(write: Write): Promise<void> {
    switch (write.kind) {
      case 'putItem':
        return cacheItem(
          queryClient,
          write.listId,
          await api.putItem(write.listId, write.itemId, write.edit),
        );
      case 'createList':
        return cacheList(queryClient, await api.createList(write.listId, write.name));
      case 'renameList':
        return cacheList(queryClient, await api.renameList(write.listId, write.name));
      case 'deleteList':
        await api.deleteList(write.listId).catch(ignoreNotFound);
        return uncacheList(queryClient, write.listId);
      case 'leaveList':
        await api.removeMember(write.listId, write.userId).catch(ignoreNotFound);
        return uncacheList(queryClient, write.listId);
      case 'activateCoupon': {
        const activatedCoupon = await api.activateCoupon(write.couponId);
        return updateCachedData<Coupon[]>(queryClient, queryKeys.coupons, (coupons) =>
          coupons?.map((coupon) => (coupon.id === activatedCoupon.id ? activatedCoupon : coupon)),
        );
      }
      case 'setFavourite':
        await api.setFavourite(write.recipeId, write.isFavourite);
        return updateCachedData<string[]>(queryClient, queryKeys.favourites, (recipeIds = []) => [
          ...recipeIds.filter((recipeId) => recipeId !== write.recipeId),
          ...(write.isFavourite ? [write.recipeId] : []),
        ]);
      case 'markNotificationRead':
        await api.markNotificationsRead([write.notificationId]);
        return updateCachedData<InfiniteData<NotificationPage>>(
          queryClient,
          queryKeys.notifications,
          (inbox) => inbox && { ...inbox, pages: applyReadMarks(inbox.pages, [write.notificationId]) },
        );
      case 'updateProfile': {
        const profile = await api.updateProfile(write.changes);
        return updateCachedData<Profile>(queryClient, queryKeys.profile, () => profile);
      }
    }
  }

  return async (write) => {
    try {
      await sendAndCache(write);
    } catch (error) {
      if (isPermanentRejection(error)) {
        void queryClient.invalidateQueries({ queryKey: getSourceQueryKey(write) }, { cancelRefetch: false });
      }
      throw error;
    }
  };
}
