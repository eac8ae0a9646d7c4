import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import { createErrorResponse } from '../../../test/support/apiStub';
import { createTestServices } from '../../../test/support/testServices';
import { flushPromises } from '../../../test/support/waitUntil';

const ORDERS_STORAGE_KEY = 'query-["orders"]';

async function startApp(): Promise<QueryClient> {
  await flushPromises();
  return (await createTestServices()).services.queryClient;
}

test('restores data as stale after a restart', async () => {
  (await startApp()).setQueryData(['orders'], ['SO-1']);

  const queryClient = await startApp();

  expect(queryClient.getQueryState(['orders'])).toMatchObject({
    data: ['SO-1'],
    isInvalidated: true,
  });
});

test('does not persist a key root outside the allowlist', async () => {
  (await startApp()).setQueryData(['localFiles'], ['invoice.pdf']);

  const queryClient = await startApp();

  expect(queryClient.getQueryData(['localFiles'])).toBeUndefined();
});

test('persists the first two pages of a paged list', async () => {
  (await startApp()).setQueryData(['orders'], { pages: [1, 2, 3], pageParams: [null, 'a', 'b'] });

  const queryClient = await startApp();

  expect(queryClient.getQueryData(['orders'])).toEqual({ pages: [1, 2], pageParams: [null, 'a'] });
});

test.each([
  ['truncated', '1:{"queryKey":["ord'],
  ['wrongly shaped', '1:[]'],
  [
    'outdated',
    `1:${JSON.stringify({
      buster: '0.0.1',
      queryKey: ['orders'],
      queryHash: '["orders"]',
      state: { data: [], dataUpdatedAt: Date.now() },
    })}`,
  ],
])('deletes a %s entry at start', async (_description, record) => {
  await AsyncStorage.setItem(ORDERS_STORAGE_KEY, record);

  await startApp();

  expect(await AsyncStorage.getItem(ORDERS_STORAGE_KEY)).toBeNull();
});

test('deletes the copy of a record that now gives 404', async () => {
  const { services } = await createTestServices({
    routes: { 'GET /orders': createErrorResponse(404) },
  });
  services.queryClient.setQueryData(['orders'], ['SO-1']);

  await services.queryClient.prefetchQuery({
    queryKey: ['orders'],
    queryFn: () => services.api.get('/orders'),
    staleTime: 0,
  });

  expect((await startApp()).getQueryData(['orders'])).toBeUndefined();
});
