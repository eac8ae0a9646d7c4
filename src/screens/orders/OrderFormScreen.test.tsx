import { screen } from '@testing-library/react-native';

import {
  createCreatedResponse,
  createErrorResponse,
  NO_RESPONSE,
  TIMEOUT,
} from '../../../test/support/apiStub';
import { enterText, pressButton } from '../../../test/support/formActions';
import { createOrder, createOrderLine } from '../../../test/support/orderFactories';
import { renderScreen, setOnline } from '../../../test/support/render';
import { getFormDraft, saveFormDraft } from '../../stores/formDrafts';
import { getDefaultOrderInput } from './orderForm/orderSchema';
import { OrderFormScreen } from './OrderFormScreen';

const DRAFT_KEY = 'order:order-1';
const QUANTITY = 'Quantity of Waxy Maize Starch';
const PLACED_ORDER = createOrder({ id: 'order-2', number: 'A-1001', poNumber: null });
const ARCHIVED_LINE = createOrderLine({
  id: 'line-2',
  productId: 'product-2',
  productName: 'Potato Starch',
  isProductArchived: true,
});

async function renderReorder(
  response: object = createCreatedResponse(PLACED_ORDER),
  sourceOrder = createOrder(),
) {
  const context = await renderScreen(OrderFormScreen, {
    params: { sourceOrderId: 'order-1' },
    routes: { 'GET /orders/order-1': sourceOrder, 'POST /orders': response },
  });
  await screen.findByLabelText('PO number');
  const getBodies = () => context.api.getRequests('POST /orders').map(({ body }) => body);
  return { ...context, getBodies };
}

function saveInterruptedDraft() {
  const values = { ...getDefaultOrderInput(createOrder()), poNumber: '4500777' };
  saveFormDraft(DRAFT_KEY, { clientId: 'client-1', values });
}

async function reviewAndSend() {
  await pressButton('Review order');
  await pressButton('Send order');
}

test('sends the lines and the address of the source order, without its PO number', async () => {
  const { getBodies } = await renderReorder();

  await reviewAndSend();

  await screen.findByText('Order A-1001 sent');
  expect(getBodies()).toEqual([
    {
      clientId: expect.any(String),
      poNumber: null,
      shipTo: 'Busan plant',
      requestedDate: null,
      lines: [{ productId: 'product-1', quantity: '12.500', unit: 't' }],
    },
  ]);
});

test('reviews a decimal comma as a decimal point', async () => {
  await renderReorder();
  await enterText(QUANTITY, '13,75');

  await pressButton('Review order');

  expect(await screen.findByText('13.75 t')).toBeOnTheScreen();
});

test('refuses a quantity that could be grouped thousands', async () => {
  await renderReorder();
  await enterText(QUANTITY, '1,250');

  await pressButton('Review order');

  expect(await screen.findByText(/Did you mean 1250 or 1.250/)).toBeOnTheScreen();
});

test('refuses an order without lines', async () => {
  await renderScreen(OrderFormScreen);

  await pressButton('Review order');

  expect(await screen.findByText('Add at least one product.')).toBeOnTheScreen();
});

test('blocks the review while a line has an archived product', async () => {
  await renderReorder(undefined, createOrder({ lines: [createOrderLine(), ARCHIVED_LINE] }));

  await pressButton('Review order');

  expect(await screen.findByText('Potato Starch is no longer available')).toBeOnTheScreen();
  expect(screen.queryByText('Send order')).toBeNull();
});

test('omits a removed line', async () => {
  const sourceOrder = createOrder({ lines: [ARCHIVED_LINE, createOrderLine()] });
  const { getBodies } = await renderReorder(undefined, sourceOrder);
  await pressButton('Remove Potato Starch');

  await reviewAndSend();

  await screen.findByText('Order A-1001 sent');
  expect(getBodies()).toMatchObject([{ lines: [{ productId: 'product-1' }] }]);
});

test('restores a removed line with its typed quantity on Undo', async () => {
  await renderReorder();
  await enterText(QUANTITY, '7');
  await pressButton('Remove Waxy Maize Starch');

  await pressButton('Undo');

  expect(screen.getByLabelText(QUANTITY)).toHaveDisplayValue('7');
});

test('flags a product that the server reports as archived', async () => {
  const fieldErrors = { 'lines.0.productId': ['Waxy Maize Starch is no longer available.'] };
  await renderReorder(createErrorResponse(400, { fieldErrors }));

  await reviewAndSend();

  expect(await screen.findByText('No longer available. Remove it to continue.')).toBeTruthy();
});

test('ignores a second tap on Send', async () => {
  const { getBodies } = await renderReorder(NO_RESPONSE);
  await reviewAndSend();

  await pressButton('Send order');

  expect(getBodies()).toHaveLength(1);
});

test('sends nothing while offline', async () => {
  const { getBodies } = await renderReorder();
  await setOnline(false);

  await reviewAndSend();

  expect(getBodies()).toEqual([]);
});

test('says that edits after a stored attempt are not in the order', async () => {
  const { api } = await renderReorder(TIMEOUT);
  await reviewAndSend();
  await screen.findByText('Retry');
  await pressButton('Edit order');
  await enterText(QUANTITY, '20');
  api.setRoutes({ 'POST /orders': PLACED_ORDER });

  await reviewAndSend();

  expect(await screen.findByText(/your later changes are not in it/)).toBeOnTheScreen();
});

test('sends a restored draft with its stored clientId', async () => {
  saveInterruptedDraft();
  const { getBodies } = await renderReorder();

  await reviewAndSend();

  await screen.findByText('Order A-1001 sent');
  expect(getBodies()).toMatchObject([{ clientId: 'client-1', poNumber: '4500777' }]);
});

test('returns a restored draft to the source order on Start over', async () => {
  saveInterruptedDraft();
  await renderReorder();

  await pressButton('Start over');
  await pressButton('Discard');

  expect(screen.getByLabelText('PO number')).toHaveDisplayValue('');
  expect(getFormDraft(DRAFT_KEY)).toBeUndefined();
});

test('deletes the draft of a sent order', async () => {
  await renderReorder();
  await enterText('PO number', '4500777');

  await reviewAndSend();

  await screen.findByText('Order A-1001 sent');
  expect(getFormDraft(DRAFT_KEY)).toBeUndefined();
});

test('deletes the draft on Discard', async () => {
  await renderReorder();
  await enterText('PO number', '4500777');

  await pressButton('Close');
  await pressButton('Discard');

  expect(getFormDraft(DRAFT_KEY)).toBeUndefined();
});

test('closes an unchanged form without a question', async () => {
  const { hasGoneBack } = await renderReorder();

  await pressButton('Close');

  expect(hasGoneBack()).toBe(true);
});
