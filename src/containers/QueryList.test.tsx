import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createErrorResponse, type StubRoutes } from '../../test/support/apiStub';
import { createPage } from '../../test/support/factories';
import { renderScreen, setOnline } from '../../test/support/render';
import { Text } from '../components/Text';
import { useApi } from '../context/ServicesContext';
import { useCursorQuery } from '../hooks/useCursorQuery';
import { QueryList } from './QueryList';

function renderList(response: StubRoutes[string], onClear?: () => void) {
  function ListScreen() {
    const api = useApi();
    const query = useCursorQuery<string>({
      queryKey: ['orders'],
      fetchPage: async (cursor) => (await api.get('/items', { params: { cursor } })).data,
    });
    return (
      <QueryList
        query={query}
        getKey={(item) => item}
        getSectionTitle={(item) => `Section ${item[0]}`}
        renderItem={(item) => <Text>{item}</Text>}
        empty={{ icon: 'cube-outline', title: 'No items yet' }}
        noMatch={onClear && { title: 'No items match', onClear }}
      />
    );
  }
  return renderScreen(ListScreen, { routes: { 'GET /items': response } });
}

test('shows one label for consecutive items of a section', async () => {
  await renderList(createPage(['A1', 'A2', 'B1']));

  expect(await screen.findAllByText(/^Section/)).toHaveLength(2);
});

test('shows the empty state when there are no items', async () => {
  await renderList(createPage([]));

  expect(await screen.findByText('No items yet')).toBeOnTheScreen();
});

test('offers to clear filters that match nothing', async () => {
  const onClear = jest.fn();
  await renderList(createPage([]), onClear);

  fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(onClear).toHaveBeenCalled();
});

test('loads the items on Retry after a server error', async () => {
  const { api } = await renderList(createErrorResponse(500));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.setRoutes({ 'GET /items': createPage(['A1']) });

  fireEvent.press(retryButton);

  expect(await screen.findByText('A1')).toBeOnTheScreen();
});

test('shows the unavailable state for a 404', async () => {
  await renderList(createErrorResponse(404));

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

test('keeps cached items when a refetch fails', async () => {
  const { api, services } = await renderList(createPage(['A1']));
  await screen.findByText('A1');
  api.setRoutes({ 'GET /items': createErrorResponse(500) });

  await act(() => services.queryClient.refetchQueries());

  await screen.findByText(/^Couldn't update/);
  expect(screen.getByText('A1')).toBeOnTheScreen();
});

test('shows the age of cached items while offline', async () => {
  await renderList(createPage(['A1']));
  await screen.findByText('A1');

  await setOnline(false);

  expect(screen.getByText(/^You're offline · showing data from \d/)).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  const { api } = await renderList(createPage(['A1'], 'cursor-2'));
  await screen.findByText('A1');
  api.setRoutes({ 'GET /items': createPage(['A2']) });

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await screen.findByText('A2')).toBeOnTheScreen();
});
