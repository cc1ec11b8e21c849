import * as SecureStore from 'expo-secure-store';

import { secureTokenStorage } from './secure-token-storage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

it('returns the stored token', async () => {
  await secureTokenStorage.setToken('token');
  expect(await secureTokenStorage.getToken()).toBe('token');
});

it('returns null after the token is cleared', async () => {
  await secureTokenStorage.setToken('token');
  await secureTokenStorage.clearToken();
  expect(await secureTokenStorage.getToken()).toBeNull();
});

it('excludes the token from device backups', async () => {
  await secureTokenStorage.setToken('token');
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
