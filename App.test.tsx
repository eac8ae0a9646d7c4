import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { App } from './App';
import { navigationRef } from './src/navigation/notificationRouter';
import type { Me } from './src/types/api';
import { createNotification } from './test/support/factories';
import { createTestServices } from './test/support/testServices';

jest.useFakeTimers();

const notification = createNotification();
const ORDER_ROUTE = { name: 'OrderDetail', params: { orderId: notification.resourceId } };

test('opens the order when its notification toast is tapped', async () => {
  const { services, pushGateway } = await createTestServices();
  await renderAsync(<App services={services} />);
  await act(async () => pushGateway.emit({ type: 'notification', notification }));

  await fireEventAsync.press(screen.getByText(notification.title));

  expect(navigationRef.getCurrentRoute()).toMatchObject(ORDER_ROUTE);
});

test('opens the order of the notification that launched the app', async () => {
  const { services, adapters } = await createTestServices();
  jest.spyOn(adapters.localNotifications, 'onTap').mockImplementation((listener) => {
    listener({ resource: 'order', resourceId: notification.resourceId });
    return () => {};
  });

  await renderAsync(<App services={services} />);

  expect(navigationRef.getCurrentRoute()).toMatchObject(ORDER_ROUTE);
});

test('shows the fallback and reports a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services, adapters } = await createTestServices();
  const userWithoutName = { id: 'customer-1', role: 'customer' } as Me;
  await services.session.updateUser(userWithoutName);

  await renderAsync(<App services={services} />);
  consoleError.mockRestore();

  expect(screen.getByText('Try again')).toBeOnTheScreen();
  expect(adapters.crashReporter.recordError).toHaveBeenCalledWith(expect.any(TypeError));
});
