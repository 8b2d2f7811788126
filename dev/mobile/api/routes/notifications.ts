import type { NotificationPage } from '@/services/api/types';

import { getPage, type Routes } from '../routing';

export const notificationRoutes: Routes = {
  'GET /me/notifications': (context): NotificationPage => {
    const { notifications } = context.data;
    const unreadCount = notifications.filter((notification) => !notification.isRead).length;
    return { unreadCount, ...getPage(notifications, context) };
  },
  'POST /me/notifications/read': ({ data, body }) => {
    const { ids } = body as { ids: string[] };
    for (const notification of data.notifications) notification.isRead ||= ids.includes(notification.id);
  },
  'POST /me/notifications/claim': ({ data }) => {
    const items = data.notifications.filter(({ id }) => !data.claimedNotificationIds.includes(id));
    data.claimedNotificationIds.push(...items.map(({ id }) => id));
    return { items };
  },
  'PUT /me/push-token': ({ data, body }) => {
    data.pushToken = (body as { token: string }).token;
  },
  'DELETE /me/push-token': ({ data }) => {
    data.pushToken = null;
  },
};
