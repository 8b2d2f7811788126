import AsyncStorage from '@react-native-async-storage/async-storage';

import type {
  Adapters,
  BackgroundDelivery,
  Brightness,
  CrashReporter,
  PushGateway,
  PushToken,
  SecureStorage,
  Sharing,
} from '@/services/adapters';

import {
  createFakeNotifications,
  type FakeNotifications,
  type FakeNotificationState,
} from './fakeNotifications';
import { makeAsync } from './makeAsync';

type PushGatewayCall = ({ method: 'register' } & PushToken) | { method: 'unregister' };

/** Adapters that need no native module and record what the app asked of them. */
export interface FakeAdapters extends Adapters {
  brightness: Brightness & { isMaximized: boolean };
  sharing: Sharing & { texts: string[]; files: { fileName: string; contents: string }[] };
  crashReporter: CrashReporter & { errors: unknown[] };
  notifications: FakeNotifications;
  backgroundDelivery: BackgroundDelivery & { isEnabled: boolean };
  pushGateway: PushGateway & { calls: PushGatewayCall[] };
}

/** Backed by AsyncStorage, so that a session survives a page reload. */
const fakeSecureStorage: SecureStorage = {
  getItem: (key) => AsyncStorage.getItem(`secure.${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`secure.${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`secure.${key}`),
};

export function createFakeAdapters(
  apiUrl: string,
  notificationState?: Partial<FakeNotificationState>,
): FakeAdapters {
  const fakes: FakeAdapters = {
    apiUrl,
    secureStorage: fakeSecureStorage,
    notifications: createFakeNotifications(notificationState),
    brightness: {
      isMaximized: false,
      maximize: makeAsync(() => {
        fakes.brightness.isMaximized = true;
      }),
      restore: makeAsync(() => {
        fakes.brightness.isMaximized = false;
      }),
    },
    sharing: {
      texts: [],
      files: [],
      shareText: makeAsync((message) => {
        fakes.sharing.texts.push(message);
      }),
      shareJsonFile: makeAsync((fileName, contents) => {
        fakes.sharing.files.push({ fileName, contents });
      }),
      deleteSharedFiles() {
        fakes.sharing.files = [];
      },
    },
    crashReporter: {
      errors: [],
      reportError(error) {
        fakes.crashReporter.errors.push(error);
        console.error(error);
      },
    },
    backgroundDelivery: {
      isEnabled: false,
      enable: makeAsync(() => {
        fakes.backgroundDelivery.isEnabled = true;
      }),
      disable: makeAsync(() => {
        fakes.backgroundDelivery.isEnabled = false;
      }),
    },
    pushGateway: {
      calls: [],
      register: makeAsync((token, platform) => {
        fakes.pushGateway.calls.push({ method: 'register', token, platform });
      }),
      unregister: makeAsync(() => {
        fakes.pushGateway.calls.push({ method: 'unregister' });
      }),
    },
    createPushGateway: () => fakes.pushGateway,
  };
  return fakes;
}
