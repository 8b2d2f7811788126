import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useProfile } from '@/hooks/account/useProfile';
import { useIsForeground } from '@/hooks/useIsForeground';
import { queryKeys } from '@/services/cache/queryKeys';
import { startDelivery, stopDelivery } from '@/services/push/delivery';
import { useConnectionStore } from '@/stores/connectionStore';
import {
  setNotificationPermission,
  useNotificationPermissionStore,
} from '@/stores/notificationPermissionStore';

import { useOpenNotification } from './useOpenNotification';

/** Synchronises both delivery routes with consent and permission, and opens tapped notifications. */
export function useNotificationDelivery(): void {
  const services = useServices();
  const { notifications, crashReporter } = services.adapters;
  const hasConsent = useProfile().data?.notifyConsent;
  const permission = useNotificationPermissionStore((state) => state.permission);
  const isForeground = useIsForeground();
  const isOffline = useConnectionStore((state) => state.isOffline);
  const openNotification = useOpenNotification();

  // The shopper can change the permission in the system settings whenever the app is in the background.
  useEffect(() => {
    if (!isForeground) return;
    notifications
      .getPermission()
      .then(setNotificationPermission, (error) => crashReporter.reportError(error));
  }, [crashReporter, isForeground, notifications]);

  useEffect(() => {
    if (!isForeground || isOffline || hasConsent === undefined) return;
    if (permission === null || permission === 'undetermined') return;
    const updateDelivery = hasConsent && permission === 'granted' ? startDelivery : stopDelivery;
    updateDelivery(services).catch((error) => crashReporter.reportError(error));
  }, [crashReporter, hasConsent, isForeground, isOffline, permission, services]);

  useEffect(() => {
    const refetchInbox = () => services.queryClient.invalidateQueries({ queryKey: queryKeys.notifications });
    return notifications.subscribeToArrivals(() => void refetchInbox());
  }, [notifications, services]);

  useEffect(() => notifications.subscribeToTaps(openNotification), [notifications, openNotification]);
}
