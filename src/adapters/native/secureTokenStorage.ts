import * as SecureStore from 'expo-secure-store';

import type { AuthTokens, TokenStorage } from '../tokenStorage';

// One entry for both tokens makes a refresh atomic.
const STORAGE_KEY = 'authTokens';
// The background task runs while the phone is locked. A backup must not carry tokens to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  async load() {
    const json = await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS);
    return json === null ? null : (JSON.parse(json) as AuthTokens);
  },
  save: (tokens) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
