import { useMutation, type InfiniteData } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { showErrorToast } from '@/hooks/showErrorToast';
import type { Api } from '@/services/api';
import type { NotificationPage } from '@/services/api/types';
import { queryKeys } from '@/services/cache/queryKeys';

const queryKey = queryKeys.notifications;

function markCachedRead(pages: NotificationPage[], id: string): NotificationPage[] {
  const isUnread = pages.some((page) => page.items.some((item) => item.id === id && !item.isRead));
  if (!isUnread) return pages;
  return pages.map((page) => ({
    ...page,
    unreadCount: page.unreadCount - 1,
    items: page.items.map((item) => (item.id === id ? { ...item, isRead: true } : item)),
  }));
}

/** Updates the cache at once. If the request fails, the next fetch shows the notification as unread again. */
export function useMarkRead() {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (id: string) => api.markNotificationsRead([id]),
    onMutate(id) {
      queryClient.setQueryData<InfiniteData<NotificationPage>>(
        queryKey,
        (data) => data && { ...data, pages: markCachedRead(data.pages, id) },
        { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
      );
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}

/** Reads the pages from the server, because the cache may hold only the first one. */
async function markPagesRead(api: Api, cursor: string | null): Promise<void> {
  const { items, nextCursor, unreadCount } = await api.fetchNotifications(cursor);
  const unreadIds = items.filter((item) => !item.isRead).map((item) => item.id);
  if (unreadIds.length > 0) await api.markNotificationsRead(unreadIds);
  if (nextCursor !== null && unreadCount > unreadIds.length) await markPagesRead(api, nextCursor);
}

export function useMarkAllRead() {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () => markPagesRead(api, null),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
    onError: showErrorToast,
  });
}
