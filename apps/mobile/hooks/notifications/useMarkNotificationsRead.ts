import { useMutation, type InfiniteData } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { NotificationPage } from '@/services/api/types';
import { queryKeys } from '@/services/cache/queryKeys';

function markPagesRead(pages: NotificationPage[], ids: string[]): NotificationPage[] {
  const changedCount = pages
    .flatMap((page) => page.items)
    .filter(({ id, isRead }) => !isRead && ids.includes(id)).length;
  return pages.map((page) => ({
    ...page,
    unreadCount: Math.max(page.unreadCount - changedCount, 0),
    items: page.items.map((item) => (ids.includes(item.id) ? { ...item, isRead: true } : item)),
  }));
}

/** Updates the cache at once. If the request fails, the next fetch shows the notifications as unread again. */
export function useMarkNotificationsRead() {
  const { api, queryClient } = useServices();
  const queryKey = queryKeys.notifications;
  return useMutation({
    mutationFn: api.markNotificationsRead,
    onMutate(ids) {
      queryClient.setQueryData<InfiniteData<NotificationPage>>(
        queryKey,
        (data) => data && { ...data, pages: markPagesRead(data.pages, ids) },
        { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
      );
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}
