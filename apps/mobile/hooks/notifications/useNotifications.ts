import { useServices } from '@/contexts/ServicesContext';
import { usePagedResource, type PagedResource } from '@/hooks/resource';
import type { NotificationPage } from '@/services/api/types';
import { queryKeys } from '@/services/cache/queryKeys';

export function useNotifications(): PagedResource<NotificationPage> {
  const { api } = useServices();
  return usePagedResource(queryKeys.notifications, api.fetchNotifications);
}
