import * as SecureStore from 'expo-secure-store';

import { secureTokenStorage } from './secureTokenStorage';

const mockEntries = new Map<string, string>();
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  getItemAsync: async (key: string) => mockEntries.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockEntries.set(key, value),
  deleteItemAsync: async (key: string) => mockEntries.delete(key),
}));

const TOKENS = { access: 'access-token', refresh: 'refresh-token' };

test('loads the saved tokens', async () => {
  await secureTokenStorage.save(TOKENS);

  expect(await secureTokenStorage.load()).toEqual(TOKENS);
});

test('loads null after clear', async () => {
  await secureTokenStorage.save(TOKENS);

  await secureTokenStorage.clear();

  expect(await secureTokenStorage.load()).toBeNull();
});

test('keeps the tokens readable while the phone is locked', async () => {
  const setItem = jest.spyOn(SecureStore, 'setItemAsync');

  await secureTokenStorage.save(TOKENS);

  expect(setItem.mock.lastCall?.[2]).toEqual({ keychainAccessible: 'afterFirstUnlock' });
});
