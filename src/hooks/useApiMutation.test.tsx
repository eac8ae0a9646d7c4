import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, NO_RESPONSE, TIMEOUT } from '../../test/support/apiStub';
import { renderScreen, setOnline } from '../../test/support/render';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useApi } from '../context/ServicesContext';
import { useApiMutation } from './useApiMutation';
import { useClientId } from './useClientId';

function CreateScreen() {
  const api = useApi();
  const getClientId = useClientId();
  const mutation = useApiMutation({
    mutationFn: () => api.post('/records', { clientId: getClientId('record') }),
  });
  return (
    <>
      <Button label="Send" onPress={() => mutation.submit()} />
      <Text>{mutation.errorMessage}</Text>
    </>
  );
}

async function submitWithResponse(response: object) {
  const context = await renderScreen(CreateScreen, { routes: { 'POST /records': response } });
  await fireEventAsync.press(screen.getByText('Send'));
  return context;
}

test('ignores a second submit while the first is pending', async () => {
  const { api } = await submitWithResponse(NO_RESPONSE);

  await fireEventAsync.press(screen.getByText('Send'));

  expect(api.getRequests('POST /records')).toHaveLength(1);
});

test('shows the offline toast instead of sending', async () => {
  const { api } = await renderScreen(CreateScreen);
  await setOnline(false);

  await fireEventAsync.press(screen.getByText('Send'));

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(api.getRequests('POST /records')).toEqual([]);
});

test('exposes the message of a 4xx response', async () => {
  const body = { message: 'Check the form.' };

  await submitWithResponse(createErrorResponse(400, body));

  expect(await screen.findByText('Check the form.')).toBeOnTheScreen();
});

test('repeats a timed-out create with the same clientId from the retry toast', async () => {
  const { api } = await submitWithResponse(TIMEOUT);
  api.setRoutes({ 'POST /records': {} });

  await fireEventAsync.press(await screen.findByText('Retry'));

  await waitFor(() => expect(api.getRequests('POST /records')).toHaveLength(2));
  const [first, second] = api.getRequests('POST /records');
  expect(second?.body).toEqual(first?.body);
});
