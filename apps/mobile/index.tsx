import { registerRootComponent } from 'expo';

import { getServices } from '@/services';
import type { Adapters } from '@/services/adapters';
import { startCrashReporting } from '@/services/crashReporting/sentry';
import { createDeviceBrightness } from '@/services/device/brightness';
import { deviceSecureStorage } from '@/services/device/secureStorage';
import { deviceSharing } from '@/services/device/sharing';
import { defineDeliveryTask, deviceBackgroundDelivery } from '@/services/push/backgroundDelivery';
import { showUndeliveredNotifications } from '@/services/push/delivery';
import { createDeviceNotifications } from '@/services/push/deviceNotifications';
import { createApiPushGateway } from '@/services/push/pushGateway';

import { Root } from './Root';

const adapters: Adapters = {
  crashReporter: startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN),
  // app.config.ts fails a production build that has no API URL.
  apiUrl: (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, ''),
  secureStorage: deviceSecureStorage,
  brightness: createDeviceBrightness(),
  sharing: deviceSharing,
  notifications: createDeviceNotifications(),
  backgroundDelivery: deviceBackgroundDelivery,
  createPushGateway: createApiPushGateway,
};

defineDeliveryTask(() => showUndeliveredNotifications(getServices(adapters)), adapters.crashReporter);

function App() {
  return <Root adapters={adapters} />;
}

registerRootComponent(App);
