import { Platform } from 'react-native';

import type { Adapters } from '@/services/adapters';

import type * as ExpoGoAdapters from './expoGoAdapters';
import { createFakeAdapters, type FakeAdapters } from './fakeAdapters';
import type { FakeNotificationState } from './fakeNotifications';

declare global {
  interface Window {
    /** The browser preview's adapters, for Playwright and the browser console. */
    fakeAdapters: FakeAdapters;
    /** Playwright sets this before the page loads. */
    initialNotificationState?: Partial<FakeNotificationState>;
  }
}

export function createDevelopmentAdapters(apiUrl: string): Adapters {
  if (Platform.OS === 'web') {
    window.fakeAdapters = createFakeAdapters(apiUrl, window.initialNotificationState);
    return window.fakeAdapters;
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- expo-notifications warns when a browser loads it.
  const { createExpoGoAdapters } = require('./expoGoAdapters') as typeof ExpoGoAdapters;
  return createExpoGoAdapters(createFakeAdapters(apiUrl));
}
