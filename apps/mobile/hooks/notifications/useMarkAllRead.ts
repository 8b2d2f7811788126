import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { showErrorToast } from '@/hooks/showErrorToast';
import type { Api } from '@/services/api';
import { queryKeys } from '@/services/cache/queryKeys';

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
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.notifications }),
    onError: showErrorToast,
  });
}
