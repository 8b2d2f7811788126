import { fetchItems } from './collections';
import type { SendRequest } from './transport';
import type { Notification, NotificationPage } from './types';

export function createNotificationsApi(send: SendRequest) {
  return {
    fetchNotifications: (cursor: string | null) =>
      send<NotificationPage>({ url: '/me/notifications', params: { cursor } }),
    markNotificationsRead: (ids: string[]) =>
      send({ method: 'POST', url: '/me/notifications/read', data: { ids } }),
    claimNotifications: () =>
      fetchItems<Notification>(send, { method: 'POST', url: '/me/notifications/claim' }),
    registerPushToken: (token: string, platform: 'ios' | 'android') =>
      send({ method: 'PUT', url: '/me/push-token', data: { token, platform } }),
    unregisterPushToken: () => send({ method: 'DELETE', url: '/me/push-token' }),
  };
}
