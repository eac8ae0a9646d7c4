import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { TIMEOUT, type StubRequest } from '../../test/support/apiStub';
import { createPage } from '../../test/support/factories';
import { renderHookWithServices, renderScreen } from '../../test/support/render';
import { Text } from '../components/Text';
import { useApi } from '../context/ServicesContext';
import type { CursorPage } from '../types/api';
import { useCursorQuery } from './useCursorQuery';

function useOrderNumbers() {
  const api = useApi();
  return useCursorQuery({
    queryKey: ['orders'],
    fetchPage: async (cursor) =>
      (await api.get<CursorPage<string>>('/orders', { params: { cursor } })).data,
  });
}

function OrderNumbersScreen() {
  return <Text>{useOrderNumbers().data}</Text>;
}

test('appends the page that nextCursor names', async () => {
  const pages = { first: createPage(['SO-1'], 'second'), second: createPage(['SO-2']) };
  const getPage = ({ params }: StubRequest) => pages[(params.cursor ?? 'first') as 'first'];
  const { result } = await renderHookWithServices(useOrderNumbers, {
    routes: { 'GET /orders': getPage },
  });
  await waitFor(() => expect(result.current.data).toBeDefined());

  await act(() => result.current.fetchNextPage());

  await waitFor(() => expect(result.current.data).toEqual(['SO-1', 'SO-2']));
});

test('reloads a timed-out query from the retry toast', async () => {
  const { api } = await renderScreen(OrderNumbersScreen, { routes: { 'GET /orders': TIMEOUT } });
  const retryButton = await screen.findByText('Retry');
  api.setRoutes({ 'GET /orders': createPage(['SO-1']) });

  await fireEventAsync.press(retryButton);

  expect(await screen.findByText('SO-1')).toBeOnTheScreen();
});
