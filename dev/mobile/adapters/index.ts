import { Platform } from 'react-native';

import type { Adapters } from '@/services/adapters';
import { showToast } from '@/stores/toastStore';

import type * as ExpoGoAdapters from './expoGoAdapters';
import { createFakeAdapters, type FakeAdapters } from './fakeAdapters';
import type { FakeNotifications, FakeNotificationState } from './fakeNotifications';

declare global {
  interface Window {
    /** The browser preview's adapters, for Playwright and the browser console. */
    fakeAdapters: FakeAdapters;
    /** Playwright sets this before the page loads. */
    initialNotificationState?: Partial<FakeNotificationState>;
  }
}

/** The browser preview has no notification centre, so a toast stands in for the system's banner. */
function showNotificationsAsToasts(notifications: FakeNotifications): void {
  notifications.subscribeToArrivals(() => {
    const content = notifications.shown.at(-1);
    if (!content) return;
    showToast({
      message: content.title,
      action: { label: 'Open', onPress: () => notifications.emitTap(content) },
    });
  });
}

export function createDevelopmentAdapters(apiUrl: string): Adapters {
  if (Platform.OS === 'web') {
    window.fakeAdapters = createFakeAdapters(apiUrl, window.initialNotificationState);
    showNotificationsAsToasts(window.fakeAdapters.notifications);
    return window.fakeAdapters;
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- expo-notifications warns when a browser loads it.
  const { createExpoGoAdapters } = require('./expoGoAdapters') as typeof ExpoGoAdapters;
  return createExpoGoAdapters(createFakeAdapters(apiUrl));
}
