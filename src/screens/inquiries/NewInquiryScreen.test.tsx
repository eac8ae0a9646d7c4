import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, NO_RESPONSE } from '../../../test/support/apiStub';
import { createProduct } from '../../../test/support/catalogFactories';
import { createPage } from '../../../test/support/factories';
import {
  createInquiry,
  createInquiryMessage,
  createPickedFile,
} from '../../../test/support/inquiryFactories';
import { createOrder } from '../../../test/support/orderFactories';
import { renderScreen, setOnline } from '../../../test/support/render';
import { useInquiryDraftStore } from '../../stores/inquiryDrafts';
import { NewInquiryScreen } from './NewInquiryScreen';

const CREATE_ROUTE = 'POST /inquiries';
const BODY = 'How long does it keep?';

function renderForm(params?: object, routes = {}) {
  return renderScreen(NewInquiryScreen, {
    params,
    routes: {
      [CREATE_ROUTE]: createInquiry(),
      'GET /orders': createPage([createOrder()]),
      'GET /orders/order-1': createOrder(),
      'GET /products/product-1': createProduct({ name: 'Waxy Maize Starch' }),
      ...routes,
    },
  });
}

async function fillForm(subject = 'Shelf life', body = BODY) {
  await fireEventAsync.changeText(screen.getByLabelText('Subject'), subject);
  await fireEventAsync.changeText(screen.getByLabelText('Message'), body);
}

const pressButton = (name: string) => fireEventAsync.press(screen.getByRole('button', { name }));

test('opens the inquiry that it has sent', async () => {
  const { onNavigate } = await renderForm();
  await fillForm();

  await pressButton('Send');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('InquiryDetail', { inquiryId: 'inquiry-1' }),
  );
});

test('deletes the draft once it is sent', async () => {
  await renderForm();
  await fillForm();

  await pressButton('Send');

  await waitFor(() => expect(useInquiryDraftStore.getState().drafts).toEqual([]));
});

test('requires an order for a claim', async () => {
  const { api } = await renderForm({ type: 'cc' });
  await fillForm();

  await pressButton('Send');

  expect(await screen.findByText('Order required')).toBeOnTheScreen();
  expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
});

test('sends a question about a product without a subject', async () => {
  const { api } = await renderForm({ productId: 'product-1' });
  await fillForm('');

  await pressButton('Send');

  expect(api.getRequests(CREATE_ROUTE)[0]?.body).toMatchObject({ productId: 'product-1' });
});

test('omits the claim fields after a switch to a question', async () => {
  const { api } = await renderForm({ type: 'cc', orderId: 'order-1' });
  await fillForm();
  await fireEventAsync.changeText(screen.getByLabelText('Lot number'), 'L2612-04');
  await fireEventAsync.press(screen.getByRole('tab', { name: 'Question' }));

  await pressButton('Send');

  expect(api.getRequests(CREATE_ROUTE)[0]?.body).not.toHaveProperty('lotNumber');
});

test('prefills a sample request', async () => {
  await renderForm({ productId: 'product-1', isSampleRequest: true });

  expect(await screen.findByDisplayValue('Sample: Waxy Maize Starch')).toBeOnTheScreen();
});

test('offers no claim in a sample request', async () => {
  await renderForm({ productId: 'product-1', isSampleRequest: true });

  await screen.findByLabelText('Subject');

  expect(screen.queryByRole('tab', { name: 'Complaint or claim' })).toBeNull();
});

test('keeps an unsent draft when a prefilled form is edited', async () => {
  await renderForm();
  await fillForm('First draft');
  await screen.unmountAsync();
  await renderForm({ productId: 'product-1' });
  await fillForm('Second draft');
  await screen.unmountAsync();

  await renderForm();

  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('First draft');
});

test('keeps the text when the server refuses the inquiry', async () => {
  await renderForm(undefined, {
    [CREATE_ROUTE]: createErrorResponse(404, { message: 'Product not found.' }),
  });
  await fillForm();

  await pressButton('Send');

  expect(await screen.findByText('Product not found.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(BODY);
});

test('says that changes made after a lost response were added as a reply', async () => {
  await renderForm(undefined, { 'POST /inquiries/inquiry-1/messages': createInquiryMessage() });
  await fillForm('Shelf life once opened');

  await pressButton('Send');

  expect(await screen.findByText(/your changes were added as a reply/)).toBeOnTheScreen();
});

test('sends nothing while an attachment uploads', async () => {
  const { api, adapters } = await renderForm(undefined, { 'POST /attachments': NO_RESPONSE });
  adapters.filePicker.pickFiles.mockResolvedValue({
    status: 'picked',
    files: [createPickedFile()],
  });
  await fillForm();
  await pressButton('Document');

  await pressButton('Send');

  expect(screen.getByText('Wait for your attachments to finish uploading.')).toBeOnTheScreen();
  expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
});

test('says "You\'re offline" instead of sending', async () => {
  await renderForm();
  await fillForm();
  await setOnline(false);

  await pressButton('Send');

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('discards the draft after a confirmation', async () => {
  await renderForm();
  await fillForm();

  await pressButton('Discard draft');
  await pressButton('Discard');

  expect(useInquiryDraftStore.getState().drafts).toEqual([]);
});

test('offers no Retry of the failed text once it is sent again', async () => {
  const { api } = await renderForm(undefined, { [CREATE_ROUTE]: createErrorResponse(503) });
  await fillForm();
  await pressButton('Send');
  await screen.findByRole('button', { name: 'Retry' });
  api.setRoutes({ [CREATE_ROUTE]: NO_RESPONSE });

  await pressButton('Send');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull());
});
