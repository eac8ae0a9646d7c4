import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createManager, createPage } from '../../../test/support/factories';
import { createOrderSummary } from '../../../test/support/orderFactories';
import { renderScreen } from '../../../test/support/render';
import { OrdersScreen } from './OrdersScreen';

function renderOrders(orders = [createOrderSummary()], options = {}) {
  return renderScreen(OrdersScreen, { routes: { 'GET /orders': createPage(orders) }, ...options });
}

test('opens an order', async () => {
  const { onNavigate } = await renderOrders();

  await fireEventAsync.press(await screen.findByText('SO-1042'));

  expect(onNavigate).toHaveBeenCalledWith('OrderDetail', { orderId: 'order-1' });
});

test.each([
  [{ eta: null }, 'ETA to be confirmed'],
  [{ eta: '2099-01-19' }, /^ETA .*2099/],
  [{ nextShipmentEta: '2099-01-19' }, /^ETA .*2099/],
  [{ eta: '2020-01-19' }, /^Delayed · due .*2020/],
  [{ eta: '2099-01-19', nextShipmentEta: '2020-01-19' }, /^Delayed · due .*2020/],
  [{ status: 'delivered', deliveredAt: '2020-01-19T12:00:00Z' }, /^Delivered .*2020/],
] as const)('shows the arrival of an order with %j', async (fields, expected) => {
  await renderOrders([createOrderSummary(fields)]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('requests the five open statuses for the "open" route filter', async () => {
  const { api } = await renderOrders(undefined, { params: { filter: 'open' } });
  await screen.findByText('SO-1042');

  expect(api.getRequests('GET /orders')[0]?.params).toEqual({
    status: ['received', 'confirmed', 'in_production', 'shipped', 'in_transit'],
  });
});

test('requests the status of a pressed chip', async () => {
  const { api } = await renderOrders();

  await fireEventAsync.press(screen.getByRole('radio', { name: 'Shipped' }));

  await waitFor(() =>
    expect(api.getRequests('GET /orders').at(-1)?.params).toEqual({ status: ['shipped'] }),
  );
});

test('Clear filters returns to the unfiltered list', async () => {
  await renderOrders([], { params: { filter: 'in_transit' } });

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

test('a customer can start a new order', async () => {
  const { onNavigate } = await renderOrders();
  await screen.findByText('SO-1042');

  await fireEventAsync.press(screen.getByRole('button', { name: 'New order' }));

  expect(onNavigate).toHaveBeenCalledWith('OrderForm', undefined);
});

test('a manager sees the company of each order', async () => {
  await renderOrders(undefined, { user: createManager() });

  expect(await screen.findByText(/Northgate Bakery/)).toBeOnTheScreen();
});

test('mounts a bounded number of rows for 1,000 orders', async () => {
  await renderOrders(
    Array.from({ length: 1000 }, (_, index) =>
      createOrderSummary({ id: `order-${index}`, number: `SO-${index}` }),
    ),
  );

  expect((await screen.findAllByText(/^SO-/)).length).toBeLessThan(50);
});
