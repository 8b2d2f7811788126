import type { DeviceNotifications, NotificationContent, NotificationTap } from '@/services/adapters';
import type { NotificationPermission } from '@/stores/notificationPermissionStore';

import { makeAsync } from './makeAsync';

export interface FakeNotificationState {
  permission: NotificationPermission;
  /** The shopper's answer to the system prompt. */
  promptAnswer: NotificationPermission;
  /** A tap that no subscriber has received yet, as on a cold start. */
  pendingTap: NotificationTap | null;
}

export interface FakeNotifications extends DeviceNotifications, FakeNotificationState {
  /** The notifications in the notification centre, oldest first. */
  shown: NotificationContent[];
  systemSettingsOpenCount: number;
  emitTap(tap: NotificationTap): void;
}

export function createFakeNotifications(initialState?: Partial<FakeNotificationState>): FakeNotifications {
  const arrivalListeners = new Set<() => void>();
  const tapListeners = new Set<(tap: NotificationTap) => void>();

  const fake: FakeNotifications = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    pendingTap: null,
    ...initialState,
    shown: [],
    systemSettingsOpenCount: 0,

    getPermission: makeAsync(() => fake.permission),
    getPushToken: () => Promise.resolve({ token: 'fake-push-token', platform: 'ios' }),
    requestPermission: makeAsync(() => {
      if (fake.permission === 'undetermined') fake.permission = fake.promptAnswer;
      return fake.permission;
    }),
    openSystemSettings: makeAsync(() => {
      fake.systemSettingsOpenCount += 1;
    }),
    show: makeAsync((content) => {
      fake.shown.push(content);
      arrivalListeners.forEach((listener) => listener());
    }),
    dismissAll: makeAsync(() => {
      fake.shown = [];
    }),
    subscribeToArrivals(listener) {
      arrivalListeners.add(listener);
      return () => void arrivalListeners.delete(listener);
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (fake.pendingTap) fake.emitTap(fake.pendingTap);
      return () => void tapListeners.delete(listener);
    },
    emitTap(tap) {
      fake.pendingTap = tapListeners.size === 0 ? tap : null;
      tapListeners.forEach((listener) => listener(tap));
    },
  };
  return fake;
}
