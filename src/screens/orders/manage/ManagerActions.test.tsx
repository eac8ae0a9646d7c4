import { fireEventAsync, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../test/support/apiStub';
import { createManager } from '../../../../test/support/factories';
import { pressButton } from '../../../../test/support/formActions';
import { createOrder, createShipment } from '../../../../test/support/orderFactories';
import { renderScreen, setOnline } from '../../../../test/support/render';
import type { OrderDetail } from '../../../types/orders';
import { OrderDetailScreen } from '../OrderDetailScreen';

const STATUS_ROUTE = 'POST /orders/order-1/status';

async function renderOrder(fields: Partial<OrderDetail> = {}) {
  const context = await renderScreen(OrderDetailScreen, {
    user: createManager(),
    params: { orderId: 'order-1' },
    routes: {
      'GET /orders/order-1': createOrder(fields),
      [STATUS_ROUTE]: createOrder({ status: 'shipped' }),
    },
  });
  await screen.findByText('Items');
  return context;
}

test('sends the selected status with its note', async () => {
  const { api } = await renderOrder();
  await pressButton('Change status');
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Shipped' }));
  await fireEventAsync.changeText(screen.getByLabelText(/^Note/), 'Left the mill');

  await pressButton('Update status');
  await pressButton('Confirm');

  await screen.findByText('SO-1042 has shipped');
  expect(api.getRequests(STATUS_ROUTE)[0]?.body).toEqual({
    status: 'shipped',
    note: 'Left the mill',
  });
});

test('offers only the next statuses', async () => {
  await renderOrder({ status: 'shipped', nextStatuses: ['in_transit', 'delivered'] });

  await pressButton('Change status');

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('sends nothing when the confirmation is declined', async () => {
  const { api } = await renderOrder();
  await pressButton('Change status');

  await pressButton('Update status');
  await pressButton('Cancel');

  expect(api.getRequests(STATUS_ROUTE)).toEqual([]);
});

test('keeps the message of a 409 after the order is refetched as closed', async () => {
  const { api } = await renderOrder();
  api.setRoutes({
    [STATUS_ROUTE]: createErrorResponse(409, { message: 'This order is already delivered.' }),
    'GET /orders/order-1': createOrder({ status: 'delivered', nextStatuses: [] }),
  });
  await pressButton('Change status');

  await pressButton('Update status');
  await pressButton('Confirm');

  await screen.findByText('SO-1042 was delivered');
  expect(screen.getByText('This order is already delivered.')).toBeOnTheScreen();
});

test('asks before discarding a note', async () => {
  await renderOrder();
  await pressButton('Change status');
  await fireEventAsync.changeText(screen.getByLabelText(/^Note/), 'Left the mill');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('refuses an unchanged ETA', async () => {
  await renderOrder({ eta: '2099-01-19' });
  await pressButton('Change ETA');

  await pressButton('Update ETA');

  expect(screen.getByText('Choose a different date')).toBeOnTheScreen();
});

test('opens no status sheet while offline', async () => {
  await renderOrder();
  await setOnline(false);

  await pressButton('Change status');

  expect(screen.queryByText('Update status')).toBeNull();
});

test('offers no status change for a closed order', async () => {
  await renderOrder({ status: 'delivered', nextStatuses: [] });

  expect(screen.queryByText('Change status')).toBeNull();
});

test.each([
  ['Add shipment', 'ShipmentForm'],
  ['Add document', 'DocumentForm'],
])('%s opens %s', async (name, screenName) => {
  const { onNavigate } = await renderOrder();

  await pressButton(name);

  expect(onNavigate).toHaveBeenCalledWith(screenName, { orderId: 'order-1' });
});

test('Correct shipment opens the form for that shipment', async () => {
  const { onNavigate } = await renderOrder({ shipments: [createShipment()] });
  await pressButton('Manage MSKU 704412-3');

  await fireEventAsync.press(screen.getByText('Correct shipment'));

  expect(onNavigate).toHaveBeenCalledWith('ShipmentForm', {
    orderId: 'order-1',
    shipmentId: 'shipment-1',
  });
});
