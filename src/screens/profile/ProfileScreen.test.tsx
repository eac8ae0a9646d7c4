import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createMemoryAdapters } from '../../../test/adapters';
import { createErrorResponse, NO_RESPONSE } from '../../../test/support/apiStub';
import { createManager, createPage } from '../../../test/support/factories';
import { pressButton } from '../../../test/support/formActions';
import { renderScreen } from '../../../test/support/render';
import type { TestServicesOptions } from '../../../test/support/testServices';
import { ProfileScreen } from './ProfileScreen';

const DELETION_REQUEST = { id: 'request-1', createdAt: '2027-01-05T09:00:00Z' };

function renderProfile({ routes, ...options }: TestServicesOptions = {}) {
  return renderScreen(ProfileScreen, {
    ...options,
    routes: { 'GET /deletion-requests': createPage([]), ...routes },
  });
}

const getOrdersSwitch = () => screen.getByRole('switch', { name: 'Orders and deliveries' });

test("opens the chat with a customer's manager", async () => {
  const { onNavigate } = await renderProfile();

  await pressButton('Chat with Marco Bellini');

  expect(onNavigate).toHaveBeenCalledWith('Chat', undefined);
});

test("opens the chat with one of a manager's companies", async () => {
  const { onNavigate } = await renderProfile({ user: createManager() });

  await pressButton('Chat with Northgate Bakery');

  expect(onNavigate).toHaveBeenCalledWith('Chat', { companyId: 'company-1' });
});

test('a toggle changes before the server responds', async () => {
  await renderProfile({ routes: { 'PATCH /me': () => NO_RESPONSE } });

  await fireEventAsync.press(getOrdersSwitch());

  await waitFor(() => expect(getOrdersSwitch()).not.toBeChecked());
});

test('a toggle returns to the stored value after a failed save', async () => {
  await renderProfile({ routes: { 'PATCH /me': createErrorResponse(500) } });

  await fireEventAsync.press(getOrdersSwitch());

  await screen.findByRole('button', { name: 'Retry' });
  await waitFor(() => expect(getOrdersSwitch()).toBeChecked());
});

test('links to the system settings when the notification permission is denied', async () => {
  const adapters = createMemoryAdapters();
  jest.spyOn(adapters.localNotifications, 'getPermission').mockResolvedValue('denied');
  const openSettings = jest.spyOn(adapters.localNotifications, 'openSystemSettings');
  await renderProfile({ adapters });

  await pressButton(/Open settings/);

  expect(openSettings).toHaveBeenCalled();
});

test('shows the open deletion request after confirmation', async () => {
  await renderProfile({ routes: { 'POST /deletion-requests': DELETION_REQUEST } });
  await pressButton('Request data deletion');

  await pressButton('Send request');

  expect(await screen.findByText('Data deletion requested')).toBeOnTheScreen();
});

test('sends no deletion request after cancellation', async () => {
  const { api } = await renderProfile();
  await pressButton('Request data deletion');

  await pressButton('Cancel');

  expect(api.getRequests('POST /deletion-requests')).toEqual([]);
});
