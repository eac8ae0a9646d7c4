import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { createCustomer, createManager } from '../../test/support/factories';
import { emitLink } from '../../test/support/mockLinking';
import { createTestServices } from '../../test/support/testServices';
import { ServicesProvider } from '../context/ServicesContext';
import { useSessionStore, type SessionState } from '../stores/session';
import type { Me } from '../types/api';
import { navigationRef, notificationRouter } from './notificationRouter';
import { RootNavigator } from './RootNavigator';

const ORDER_TARGET = { resource: 'order', resourceId: 'order-1' } as const;
const ORDER_LINK = 'millrace://orders/order-1';

async function renderNavigator(user: Me | null = createCustomer()) {
  const { services } = await createTestServices({ user });
  await renderAsync(
    <ServicesProvider services={services}>
      <RootNavigator />
    </ServicesProvider>,
  );
}

const setSession = (state: SessionState) => act(async () => useSessionStore.setState(state));
const getRouteName = () => navigationRef.getCurrentRoute()?.name;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['Dashboard', createCustomer()],
  ['Inbox', createManager()],
])('starts on %s for its role', async (routeName, user) => {
  await renderNavigator(user);

  expect(getRouteName()).toBe(routeName);
});

test('points an administrator to the web portal', async () => {
  await renderNavigator(createManager({ role: 'admin' }));

  expect(screen.getByRole('button', { name: 'Open web portal' })).toBeOnTheScreen();
});

test('shows the sign-in form with the email after session expiry', async () => {
  await renderNavigator();

  await setSession({ status: 'expired', user: createCustomer() });

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(createCustomer().email);
});

test.each([
  ['Profile', 'customer-1'],
  ['Dashboard', 'customer-2'],
])('after session expiry on Profile, opens %s for user %s', async (routeName, id) => {
  await renderNavigator(createCustomer({ id: 'customer-1' }));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Profile' }));
  await setSession({ status: 'expired', user: createCustomer({ id: 'customer-1' }) });

  await setSession({ status: 'signedIn', user: createCustomer({ id }) });

  expect(getRouteName()).toBe(routeName);
});

test('opens a notification target that arrived before the navigator was ready', async () => {
  notificationRouter.openTarget(ORDER_TARGET);

  await renderNavigator();

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'OrderDetail',
    params: { orderId: 'order-1' },
  });
});

test('opens a notification target that arrived while the session was expired', async () => {
  await renderNavigator();
  await setSession({ status: 'expired', user: createCustomer() });
  notificationRouter.openTarget(ORDER_TARGET);

  await setSession({ status: 'signedIn', user: createCustomer() });

  expect(getRouteName()).toBe('OrderDetail');
});

test('opens the launch link once, above the tabs', async () => {
  emitLink(ORDER_LINK);

  await renderNavigator();

  const routeNames = navigationRef.getRootState()?.routes.map(({ name }) => name);
  expect(routeNames).toEqual(['Tabs', 'OrderDetail']);
});

test.each<SessionState>([
  { status: 'signedOut', user: null },
  { status: 'expired', user: createCustomer() },
])('follows a link that arrived while $status after the next sign-in', async (state) => {
  await renderNavigator();
  await setSession(state);
  emitLink(ORDER_LINK);

  await setSession({ status: 'signedIn', user: createCustomer() });

  expect(getRouteName()).toBe('OrderDetail');
});

test("does not follow the previous user's link", async () => {
  await renderNavigator();
  await act(async () => emitLink(ORDER_LINK));
  await setSession({ status: 'signedOut', user: null });

  await setSession({ status: 'signedIn', user: createCustomer({ id: 'customer-2' }) });

  expect(getRouteName()).toBe('Dashboard');
});

test.each([
  ['order-1', true],
  ['order-2', false],
])('with order-1 open, isTargetVisible of %s is %s', async (resourceId, expected) => {
  await renderNavigator();

  await act(async () => notificationRouter.openTarget(ORDER_TARGET));

  expect(notificationRouter.isTargetVisible({ resource: 'order', resourceId })).toBe(expected);
});
