import { screen, waitFor } from '@testing-library/react-native';

import {
  createCreatedResponse,
  createErrorResponse,
  NO_RESPONSE,
} from '../../../test/support/apiStub';
import { createManager } from '../../../test/support/factories';
import { enterText, pressButton } from '../../../test/support/formActions';
import {
  createOrder,
  createShipment,
  createShipmentLine,
} from '../../../test/support/orderFactories';
import { renderScreen } from '../../../test/support/render';
import { ShipmentFormScreen } from './ShipmentFormScreen';

const ADD_ROUTE = 'POST /orders/order-1/shipments';
const CORRECT_ROUTE = 'PATCH /shipments/shipment-1';
const QUANTITY = 'Quantity of Waxy Maize Starch';

/** The order has 12.500 t, of which `shippedQuantity` are in shipment-1. */
async function renderForm({
  shippedQuantity = '5',
  shipmentId = undefined as string | undefined,
} = {}) {
  const shipment = createShipment({ lines: [createShipmentLine({ quantity: shippedQuantity })] });
  const context = await renderScreen(ShipmentFormScreen, {
    user: createManager(),
    params: { orderId: 'order-1', shipmentId },
    routes: {
      'GET /orders/order-1': createOrder({ shipments: [shipment] }),
      [ADD_ROUTE]: createCreatedResponse(shipment),
      [CORRECT_ROUTE]: shipment,
    },
  });
  const getBodies = (route: string) => context.api.getRequests(route).map(({ body }) => body);
  return { ...context, getBodies };
}

test('prefills the quantity that remains', async () => {
  await renderForm();

  expect(await screen.findByLabelText(QUANTITY)).toHaveDisplayValue('7.500');
});

test('restores a removed lot on Undo', async () => {
  await renderForm();
  await enterText(QUANTITY, '3');
  await pressButton('Remove Waxy Maize Starch');

  await pressButton('Undo');

  expect(screen.getByLabelText(QUANTITY)).toHaveDisplayValue('3');
});

test('refuses a shipment without items', async () => {
  await renderForm({ shippedQuantity: '12.5' });

  await pressButton('Save shipment');

  expect(await screen.findByText('Add at least one item to this shipment.')).toBeOnTheScreen();
});

test('refuses a quantity of zero', async () => {
  const { getBodies } = await renderForm();
  await enterText(QUANTITY, '0');

  await pressButton('Save shipment');

  expect(await screen.findByText('Enter a quantity above zero.')).toBeOnTheScreen();
  expect(getBodies(ADD_ROUTE)).toEqual([]);
});

test('asks before the total exceeds the ordered quantity', async () => {
  const { getBodies } = await renderForm();
  await enterText(QUANTITY, '7,51');

  await pressButton('Save shipment');

  expect(await screen.findByText(/12\.51 t in total, 12\.500 t ordered/)).toBeOnTheScreen();
  expect(getBodies(ADD_ROUTE)).toEqual([]);
});

test('saves a confirmed excess', async () => {
  const { getBodies } = await renderForm();
  await enterText(QUANTITY, '8');
  await pressButton('Save shipment');

  await pressButton('Save anyway');

  await screen.findByText('Shipment added');
  expect(getBodies(ADD_ROUTE)).toMatchObject([{ lines: [{ quantity: '8' }] }]);
});

test('stays open until the order has been refetched', async () => {
  const { api } = await renderForm();
  await screen.findByLabelText(QUANTITY);
  api.setRoutes({ 'GET /orders/order-1': () => NO_RESPONSE });

  await pressButton('Save shipment');

  await waitFor(() => expect(api.getRequests('GET /orders/order-1')).toHaveLength(2));
  expect(screen.getByRole('button', { name: 'Save shipment' })).toBeBusy();
});

test('corrects a shipment without asking about its stored excess', async () => {
  const { getBodies } = await renderForm({ shippedQuantity: '13', shipmentId: 'shipment-1' });
  await enterText('Carrier reference', 'MSKU 1');

  await pressButton('Save shipment');

  await screen.findByText('Shipment updated');
  expect(getBodies(CORRECT_ROUTE)).toMatchObject([
    { carrierRef: 'MSKU 1', lines: [{ quantity: '13', lotNumber: 'L2612-04' }] },
  ]);
});

test.each([
  ['35.1', '', 'Enter both or neither.'],
  ['91', '129', 'Enter a number from -90 to 90.'],
  ['35', '129 E', 'Enter a number from -180 to 180.'],
])('refuses the coordinates "%s", "%s"', async (lat, lng, message) => {
  await renderForm();
  await pressButton('Add map coordinates');
  await enterText('Latitude', lat);
  await enterText('Longitude', lng);

  await pressButton('Save shipment');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('sends negative coordinates with a decimal comma as numbers', async () => {
  const { getBodies } = await renderForm();
  await pressButton('Add map coordinates');
  await enterText('Latitude', '-33,05');
  await enterText('Longitude', '-71.6');

  await pressButton('Save shipment');

  await screen.findByText('Shipment added');
  expect(getBodies(ADD_ROUTE)).toMatchObject([{ destination: { lat: -33.05, lng: -71.6 } }]);
});

test('applies the current values to the shipment of a repeated clientId', async () => {
  const { api, getBodies } = await renderForm();
  api.setRoutes({ [ADD_ROUTE]: createShipment() });
  await enterText('Carrier reference', 'MSKU 2');

  await pressButton('Save shipment');

  await screen.findByText('Shipment added');
  expect(getBodies(CORRECT_ROUTE)).toMatchObject([{ carrierRef: 'MSKU 2' }]);
});

test("shows the server's refusal", async () => {
  const { api } = await renderForm();
  api.setRoutes({
    [ADD_ROUTE]: createErrorResponse(409, { message: 'This order was cancelled.' }),
  });

  await pressButton('Save shipment');

  expect(await screen.findByText('This order was cancelled.')).toBeOnTheScreen();
});

test('explains a shipment that the order no longer has', async () => {
  await renderForm({ shipmentId: 'shipment-9' });

  expect(await screen.findByText('This shipment was voided')).toBeOnTheScreen();
});
