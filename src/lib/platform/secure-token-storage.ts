import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './platform-adapters';

const TOKEN_KEY = 'sessionToken';

export const secureTokenStorage: TokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  setToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      // iOS can launch the app before the phone is unlocked, and a backup must not carry the token.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
