import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import { t } from '@/i18n';
import type { DeviceNotifications, PushToken } from '@/services/adapters';
import type { NotificationPermission } from '@/stores/notificationPermissionStore';

/** Also the `defaultChannel` in app.config.ts, which receives the relay's messages. */
const CHANNEL_ID = 'reminders';

// A push payload comes from outside the app, so its path may name an app route and nothing else.
const tapSchema = z.object({ id: z.string(), path: z.string().regex(/^\/(?!\/)/) });

/** Android 13 shows its permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('notifications.channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports `denied` before the first prompt, and `granted: true` for a blocked app.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  await createChannel();
  const { status } = await Notifications.requestPermissionsAsync();
  return status === Notifications.PermissionStatus.GRANTED ? 'granted' : 'denied';
}

async function getPushToken(): Promise<PushToken | null> {
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  // Without a Firebase configuration, Android's token call throws.
  if (platform === 'android' && !Constants.expoConfig?.android?.googleServicesFile) return null;
  await createChannel();
  const deviceToken = await Notifications.getDevicePushTokenAsync();
  return { token: String(deviceToken.data), platform };
}

export function createDeviceNotifications(): DeviceNotifications {
  // Without a handler, both systems drop a notification that arrives in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android hides the banner of a silent notification.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission,
    requestPermission,
    getPushToken,
    openSystemSettings: () => Linking.openSettings(),
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),

    async show({ id, title, body, path }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { id, path } },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },

    subscribeToArrivals(listener) {
      const subscription = Notifications.addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        // The module keeps the last response, which the next subscriber would otherwise receive again.
        Notifications.clearLastNotificationResponse();
        const tap = tapSchema.safeParse(response.notification.request.content.data);
        if (tap.success) listener(tap.data);
      }

      const earlierResponse = Notifications.getLastNotificationResponse();
      if (earlierResponse) handleResponse(earlierResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
