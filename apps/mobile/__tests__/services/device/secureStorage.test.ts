import * as SecureStore from 'expo-secure-store';

import { deviceSecureStorage } from '@/services/device/secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async () => 'stored value'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('setItem makes the value readable while the phone is locked', async () => {
  await deviceSecureStorage.setItem('session', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('getItem returns the stored value', async () => {
  expect(await deviceSecureStorage.getItem('session')).toBe('stored value');
});

test('removeItem deletes the key', async () => {
  await deviceSecureStorage.removeItem('session');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', expect.anything());
});
