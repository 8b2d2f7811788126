import type { Adapters } from '@/services/adapters';
import { createDeviceBrightness } from '@/services/device/brightness';
import { deviceSecureStorage } from '@/services/device/secureStorage';
import { deviceSharing } from '@/services/device/sharing';
import { createDeviceNotifications } from '@/services/push/deviceNotifications';

/** Replaces each fake whose real adapter works in Expo Go, which has no push or background tasks. */
export function createExpoGoAdapters(fakes: Adapters): Adapters {
  return {
    ...fakes,
    secureStorage: deviceSecureStorage,
    brightness: createDeviceBrightness(),
    sharing: deviceSharing,
    notifications: { ...createDeviceNotifications(), getPushToken: () => fakes.notifications.getPushToken() },
  };
}
