import * as ExpoBrightness from 'expo-brightness';
import { Platform } from 'react-native';

import { createDeviceBrightness } from '@/services/device/brightness';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

const nativeModule = jest.mocked(ExpoBrightness);
let systemLevel: number;
let windowLevel: number | null;

const getVisibleLevel = () => windowLevel ?? systemLevel;

beforeEach(() => {
  systemLevel = 0.3;
  windowLevel = null;
  nativeModule.getBrightnessAsync.mockImplementation(async () => getVisibleLevel());
  nativeModule.setBrightnessAsync.mockImplementation(async (level) => {
    if (Platform.OS === 'android') windowLevel = level;
    else systemLevel = level;
  });
  nativeModule.restoreSystemBrightnessAsync.mockImplementation(async () => {
    windowLevel = null;
  });
});

test('maximize sets the highest level', async () => {
  await createDeviceBrightness().maximize();

  expect(getVisibleLevel()).toBe(1);
});

test('restore returns to the previous level and leaves no window override', async () => {
  const brightness = createDeviceBrightness();

  await brightness.maximize();
  await brightness.restore();

  expect({ systemLevel, windowLevel }).toEqual({ systemLevel: 0.3, windowLevel: null });
});

test('a second maximize does not replace the previous level', async () => {
  const brightness = createDeviceBrightness();

  await brightness.maximize();
  await brightness.maximize();
  await brightness.restore();

  expect(getVisibleLevel()).toBe(0.3);
});

test('a restore that overlaps a pending maximize runs after it', async () => {
  const brightness = createDeviceBrightness();

  await Promise.all([brightness.maximize(), brightness.restore()]);

  expect(getVisibleLevel()).toBe(0.3);
});

test('a second restore keeps a level that the shopper has set since', async () => {
  const brightness = createDeviceBrightness();
  await brightness.maximize();
  await brightness.restore();
  systemLevel = 0.6;

  await brightness.restore();

  expect(getVisibleLevel()).toBe(0.6);
});

test('a rejected call does not block later calls', async () => {
  const brightness = createDeviceBrightness();
  nativeModule.setBrightnessAsync.mockRejectedValueOnce(new Error('no activity'));
  await expect(brightness.maximize()).rejects.toThrow('no activity');

  await brightness.maximize();

  expect(getVisibleLevel()).toBe(1);
});
