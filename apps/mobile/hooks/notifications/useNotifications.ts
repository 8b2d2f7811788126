import { useServices } from '@/contexts/ServicesContext';
import { usePagedResource, type PagedResource } from '@/hooks/resource';
import { useQueuedWrites } from '@/hooks/sync/useQueuedWrites';
import type { NotificationPage } from '@/services/api/types';
import { queryKeys } from '@/services/cache/queryKeys';
import { applyReadMarks } from '@/services/sync/notificationOverlay';

export function useNotifications(): PagedResource<NotificationPage> {
  const { api } = useServices();
  const inbox = usePagedResource(queryKeys.notifications, api.fetchNotifications);
  const readIds = useQueuedWrites('markNotificationRead').map((write) => write.notificationId);
  return { ...inbox, data: inbox.data && applyReadMarks([inbox.data], readIds)[0] };
}
