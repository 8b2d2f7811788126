import { create } from 'zustand';

/** `undetermined`: the app may show the system prompt. `denied`: only the system settings can grant it. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

/** The system's permission as last read; null before the first read. */
export const useNotificationPermissionStore = create<{ permission: NotificationPermission | null }>(() => ({
  permission: null,
}));

export function setNotificationPermission(permission: NotificationPermission): void {
  useNotificationPermissionStore.setState({ permission });
}
