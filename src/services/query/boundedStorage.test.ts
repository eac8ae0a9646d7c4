import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBoundedStorage } from './boundedStorage';

const OPTIONS = { keyPrefix: 'key', maxEntryCount: 2, maxEntryLength: 8, maxTotalLength: 10 };

test('evicts the least recently written entry beyond maxEntryCount', async () => {
  const storage = createBoundedStorage(OPTIONS);
  await storage.setItem('key1', 'a');
  await storage.setItem('key2', 'b');
  await storage.setItem('key1', 'c');

  await storage.setItem('key3', 'd');

  expect(await AsyncStorage.getAllKeys()).toEqual(['key1', 'key3']);
});

test('counts the entries of a previous run toward maxTotalLength', async () => {
  await createBoundedStorage(OPTIONS).setItem('key1', '123456');
  const storage = createBoundedStorage(OPTIONS);
  await storage.entries();

  await storage.setItem('key2', '123456');

  expect(await AsyncStorage.getAllKeys()).toEqual(['key2']);
});

test('removes the previous value when the new one exceeds maxEntryLength', async () => {
  const storage = createBoundedStorage(OPTIONS);
  await storage.setItem('key1', 'a');

  await storage.setItem('key1', '123456789');

  expect(await storage.getItem('key1')).toBeNull();
});
