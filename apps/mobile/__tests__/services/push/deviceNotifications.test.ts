import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifications } from '@/services/push/deviceNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const nativeModule = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';
const notifications = createDeviceNotifications();
const tap = { id: 'notification-1', path: '/loyalty' };

const buildResponse = (data: unknown) => ({ notification: { request: { content: { data } } } }) as never;

function setLastResponse(data: unknown) {
  nativeModule.getLastNotificationResponse.mockReturnValue(buildResponse(data));
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.getLastNotificationResponse.mockReturnValue(null);
  nativeModule.clearLastNotificationResponse.mockImplementation(() => {
    nativeModule.getLastNotificationResponse.mockReturnValue(null);
  });
});

test.each([
  ['granted', 'granted', true, true, 'granted'],
  ['iOS before the prompt', 'undetermined', false, true, 'undetermined'],
  ['Android 13 before the prompt', 'denied', false, true, 'undetermined'],
  ['refused permanently', 'denied', false, false, 'denied'],
  ['Android 13 with the app blocked', 'denied', true, true, 'denied'],
])('getPermission: %s', async (_name, status, granted, canAskAgain, expected) => {
  nativeModule.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain } as never);

  expect(await notifications.getPermission()).toBe(expected);
});

test('requestPermission reports a refusal as denied', async () => {
  nativeModule.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true } as never);

  expect(await notifications.requestPermission()).toBe('denied');
});

test('requestPermission creates the channel first, on Android only', async () => {
  let channelCountAtPrompt;
  nativeModule.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtPrompt = nativeModule.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted' } as never;
  });

  await notifications.requestPermission();

  expect(channelCountAtPrompt).toBe(isAndroid ? 1 : 0);
});

test('getPushToken returns the APNs token, and null on Android without Firebase', async () => {
  const expected = isAndroid ? null : { token: 'device-token', platform: 'ios' };

  expect(await notifications.getPushToken()).toEqual(expected);
});

test('show presents the notification immediately under its own id', async () => {
  await notifications.show({ ...tap, title: 'Breakfast club', body: 'Collect stamps' });

  expect(nativeModule.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: tap.id,
    content: { title: 'Breakfast club', body: 'Collect stamps', data: tap },
    trigger: isAndroid ? { channelId: 'reminders' } : null,
  });
});

test('subscribeToTaps reports a tap while the app runs', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);

  nativeModule.addNotificationResponseReceivedListener.mock.lastCall![0](buildResponse(tap));

  expect(listener.mock.calls).toEqual([[tap]]);
});

test('subscribeToTaps reports the tap that launched the app once', () => {
  const listener = jest.fn();
  setLastResponse(tap);

  notifications.subscribeToTaps(listener)();
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[tap]]);
});

test.each([null, { id: 'a' }, { id: 'a', path: 'https://example.com' }, { id: 'a', path: '//example.com' }])(
  'subscribeToTaps ignores the payload %j',
  (data) => {
    const listener = jest.fn();
    setLastResponse(data);

    notifications.subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  },
);
