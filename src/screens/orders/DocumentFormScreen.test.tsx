import { fireEventAsync, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/apiStub';
import { createManager } from '../../../test/support/factories';
import { pressButton } from '../../../test/support/formActions';
import {
  createOrder,
  createShipment,
  createShippingDocument,
} from '../../../test/support/orderFactories';
import { renderScreen } from '../../../test/support/render';
import { DocumentFormScreen } from './DocumentFormScreen';

const ROUTE = 'POST /orders/order-1/documents';
const FILE = { uri: 'file:///coa.pdf', name: 'coa.pdf', mimeType: 'application/pdf', sizeBytes: 9 };

async function renderForm(response: object = createShippingDocument()) {
  const context = await renderScreen(DocumentFormScreen, {
    user: createManager(),
    params: { orderId: 'order-1' },
    routes: {
      'GET /orders/order-1': createOrder({ shipments: [createShipment()] }),
      [ROUTE]: response,
    },
  });
  context.adapters.filePicker.pickFiles.mockResolvedValue({ status: 'picked', files: [FILE] });
  const getSentValues = (name: string) =>
    context.api.getRequests(ROUTE).flatMap(({ body }) => (body as FormData).getAll(name));
  return { ...context, getSentValues };
}

async function selectOption(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

async function chooseFile() {
  await pressButton(/Choose a file/);
  await pressButton(/Choose a document/);
  await screen.findByText('coa.pdf');
}

async function enterCertificate() {
  await chooseFile();
  await selectOption('Certificate of analysis');
  await pressButton(/^Lot, /);
  await selectOption(/L2612-04/);
}

test.each(['Choose a file.', 'Choose the type of document.'])(
  'shows "%s" for an empty form',
  async (message) => {
    await renderForm();

    await pressButton('Add document');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

test("sends a certificate with a lot of the order's shipments", async () => {
  const { getSentValues } = await renderForm();
  await enterCertificate();

  await pressButton('Add document');

  await screen.findByText('Document added');
  expect(getSentValues('lotNumber')).toEqual(['L2612-04']);
});

test('drops the lot when the kind changes to an invoice', async () => {
  const { getSentValues } = await renderForm();
  await enterCertificate();
  await selectOption('Invoice');

  await pressButton('Add document');

  await screen.findByText('Document added');
  expect(getSentValues('lotNumber')).toEqual(['']);
});

test('shows why the server refused the file', async () => {
  await renderForm(createErrorResponse(400, { fieldErrors: { file: ['Unsupported type.'] } }));
  await enterCertificate();

  await pressButton('Add document');

  expect(await screen.findByText('Unsupported type.')).toBeOnTheScreen();
});

test('keeps the file when the upload is cancelled', async () => {
  let sendResponse = () => {};
  await renderForm(new Promise<void>((resolve) => (sendResponse = resolve)));
  await enterCertificate();
  await pressButton('Add document');

  await pressButton('Cancel upload');
  sendResponse();

  expect(await screen.findByRole('button', { name: 'Remove coa.pdf' })).toBeOnTheScreen();
});

test.each([
  ['Certificate of analysis', 1],
  ['Invoice', 2],
])('a failed certificate that is resent as "%s" uses %i clientIds', async (kind, expectedCount) => {
  const { api, getSentValues } = await renderForm(createErrorResponse(503));
  await enterCertificate();
  await pressButton('Add document');
  await screen.findByText('Retry');
  await selectOption(kind);
  api.setRoutes({ [ROUTE]: createShippingDocument() });

  await pressButton('Add document');

  await screen.findByText('Document added');
  expect(new Set(getSentValues('clientId')).size).toBe(expectedCount);
});
