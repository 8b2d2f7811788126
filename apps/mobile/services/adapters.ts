import type { NotificationPermission } from '@/stores/notificationPermissionStore';

import type { Api } from './api';
import type { Notification } from './api/types';

/** What the app needs from the device and the outside world. Each entry point supplies its own set. */
export interface Adapters {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  secureStorage: SecureStorage;
  brightness: Brightness;
  sharing: Sharing;
  crashReporter: CrashReporter;
  notifications: DeviceNotifications;
  backgroundDelivery: BackgroundDelivery;
  /** A factory, because the real gateway sends its requests as the signed-in shopper. */
  createPushGateway(api: Api): PushGateway;
}

/** Encrypted key-value storage. Keys contain only letters, digits, `.`, `-` and `_`. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Brightness {
  maximize(): Promise<void>;
  /** Returns to the level from before `maximize`. */
  restore(): Promise<void>;
}

export interface Sharing {
  shareText(message: string): Promise<void>;
  shareJsonFile(fileName: string, contents: string): Promise<void>;
  /** Deletes the copies that `shareJsonFile` left on the device. */
  deleteSharedFiles(): void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export type PushPlatform = 'ios' | 'android';

export interface PushToken {
  token: string;
  platform: PushPlatform;
}

export type NotificationContent = Pick<Notification, 'id' | 'title' | 'body' | 'path'>;

export type NotificationTap = Pick<Notification, 'id' | 'path'>;

/** The system's notification centre. Each `subscribe` method returns its unsubscribe function. */
export interface DeviceNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Resolves to null in a build that has no push credentials. */
  getPushToken(): Promise<PushToken | null>;
  show(content: NotificationContent): Promise<void>;
  dismissAll(): Promise<void>;
  /** Reports notifications that arrive while the app is in the foreground. */
  subscribeToArrivals(listener: () => void): () => void;
  /** Reports each tap once, including one that preceded the subscription, such as on a cold start. */
  subscribeToTaps(listener: (tap: NotificationTap) => void): () => void;
}

/** The periodic task that fetches and shows notifications while the app is closed. */
export interface BackgroundDelivery {
  enable(): Promise<void>;
  disable(): Promise<void>;
}

/** Tells the server which device receives the signed-in shopper's push notifications. */
export interface PushGateway {
  register(token: string, platform: PushPlatform): Promise<void>;
  unregister(): Promise<void>;
}
