import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  createOrder,
  createOrderLine,
  createShipment,
  createShippingDocument,
} from '../../../test/support/orderFactories';
import { renderScreen } from '../../../test/support/render';
import type { OrderDetail } from '../../types/orders';
import { OrderDetailScreen } from './OrderDetailScreen';

async function renderOrder(fields: Partial<OrderDetail> = {}) {
  const context = await renderScreen(OrderDetailScreen, {
    params: { orderId: 'order-1' },
    routes: { 'GET /orders/order-1': createOrder(fields) },
  });
  await screen.findByText('Items');
  return context;
}

function createLines(lineCount: number) {
  return Array.from({ length: lineCount }, (_, index) =>
    createOrderLine({ id: `line-${index}`, productName: `Product ${index}` }),
  );
}

test('keeps the scale of a quantity', async () => {
  await renderOrder();

  expect(screen.getByText('12.500 t')).toBeOnTheScreen();
});

test.each([
  [null, 'ST-2140 · Not shipped yet'],
  ['5.25', 'ST-2140 · 5.25 of 12.500 shipped'],
  ['12.500', 'ST-2140 · All shipped'],
  ['12.5', 'ST-2140 · All shipped'],
])('shows a shipped quantity of %s as "%s"', async (shippedQuantity, expected) => {
  await renderOrder({
    lines: [createOrderLine({ shippedQuantity })],
    shipments: [createShipment()],
  });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['Report a problem', 'NewInquiry', { type: 'cc', orderId: 'order-1' }],
  ['Reorder', 'OrderForm', { sourceOrderId: 'order-1' }],
  ['Track', 'LiveTracking', { shipmentId: 'shipment-1' }],
])('%s opens %s', async (name, screenName, params) => {
  const { onNavigate } = await renderOrder({ shipments: [createShipment({ isTrackable: true })] });

  await fireEventAsync.press(screen.getByLabelText(name));

  expect(onNavigate).toHaveBeenCalledWith(screenName, params);
});

test('offers no Track without a trackable shipment', async () => {
  await renderOrder({ shipments: [createShipment({ isTrackable: false })] });

  expect(screen.queryByText('Track')).toBeNull();
});

test('Track asks which of two shipments to open', async () => {
  await renderOrder({
    shipments: [
      createShipment({ isTrackable: true }),
      createShipment({ id: 'shipment-2', isTrackable: true }),
    ],
  });

  await fireEventAsync.press(screen.getByLabelText('Track'));

  expect(screen.getByText('Track a shipment')).toBeOnTheScreen();
});

test("offers no certificate for a lot that only another lot's certificate covers", async () => {
  await renderOrder({
    shipments: [createShipment()],
    documents: [createShippingDocument({ kind: 'coa', lotNumber: 'L9' })],
  });

  expect(screen.queryByText('Certificate')).toBeNull();
});

test('lists certificates before other documents', async () => {
  await renderOrder({
    documents: [
      createShippingDocument(),
      createShippingDocument({ id: 'document-2', kind: 'coa', title: 'CoA' }),
    ],
  });

  expect(screen.getAllByText(/^(Invoice|CoA)$/)[0]).toHaveTextContent('CoA');
});

test('collapses 200 lines to the first five', async () => {
  await renderOrder({ lines: createLines(200) });

  expect(screen.getAllByText(/^Product \d+$/)).toHaveLength(5);
});

test('Show all reveals the collapsed lines', async () => {
  await renderOrder({ lines: createLines(8) });

  await fireEventAsync.press(screen.getByText('Show all 8 items'));

  expect(screen.getAllByText(/^Product \d+$/)).toHaveLength(8);
});

test('offers a customer no manager action', async () => {
  await renderOrder({ shipments: [createShipment()], documents: [createShippingDocument()] });

  expect(screen.queryAllByRole('button', { name: /^(Change|Add|Manage|Withdraw) / })).toEqual([]);
});
