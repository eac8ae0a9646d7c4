import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/apiStub';
import { createCustomer, createManager } from '../../../test/support/factories';
import {
  createAttachment,
  createInquiry,
  createInquiryMessage,
} from '../../../test/support/inquiryFactories';
import { renderScreen, setOnline } from '../../../test/support/render';
import { InquiryDetailScreen } from './InquiryDetailScreen';

const REPLY_ROUTE = 'POST /inquiries/inquiry-1/messages';
const STATUS_ROUTE = 'POST /inquiries/inquiry-1/status';

async function renderThread(fields: Parameters<typeof createInquiry>[0], user = createCustomer()) {
  const context = await renderScreen(InquiryDetailScreen, {
    user,
    params: { inquiryId: 'inquiry-1' },
    routes: {
      'GET /inquiries/inquiry-1': createInquiry(fields),
      [REPLY_ROUTE]: createInquiryMessage({ id: 'message-2', clientId: 'client-2' }),
      [STATUS_ROUTE]: createInquiry({ ...fields, status: 'closed', canClose: false }),
    },
  });
  await screen.findByText('How long does it keep?');
  return context;
}

async function pressButton(name: string) {
  await fireEventAsync.press(screen.getAllByRole('button', { name }).at(-1)!);
}

async function sendReply(body: string) {
  await fireEventAsync.changeText(screen.getByLabelText('Write a reply'), body);
  await pressButton('Send');
}

test('offers no close button before the inquiry is answered', async () => {
  await renderThread({ status: 'open', canClose: false });

  expect(screen.queryByRole('button', { name: 'Close inquiry' })).toBeNull();
});

test('closes an answered inquiry after a confirmation', async () => {
  const { api } = await renderThread({ status: 'answered', canClose: true });

  await pressButton('Close inquiry');
  await pressButton('Close inquiry');

  expect(api.getRequests(STATUS_ROUTE)[0]?.body).toEqual({ status: 'closed' });
});

test('closes a claim with the outcome that the manager chose', async () => {
  const { api } = await renderThread({ type: 'cc', canClose: true }, createManager());

  await pressButton('Close inquiry');
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Replacement' }));
  await pressButton('Close inquiry');

  expect(api.getRequests(STATUS_ROUTE)[0]?.body).toMatchObject({ outcome: 'replacement' });
});

test("opens the claim's order", async () => {
  const { onNavigate } = await renderThread({ orderId: 'order-1', orderNumber: 'SO-1042' });

  await pressButton('Order SO-1042');

  expect(onNavigate).toHaveBeenCalledWith('OrderDetail', { orderId: 'order-1' });
});

test('empties the reply box once the reply is stored', async () => {
  await renderThread({});

  await sendReply('And once opened?');

  await waitFor(() => expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue(''));
});

test('keeps the text of a refused reply', async () => {
  const { api } = await renderThread({});
  api.setRoutes({ [REPLY_ROUTE]: createErrorResponse(429, { message: 'Too many requests.' }) });

  await sendReply('And once opened?');

  expect(await screen.findByText('Too many requests.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('And once opened?');
});

test('opens a downloaded attachment while offline', async () => {
  const message = createInquiryMessage({ attachments: [createAttachment()] });
  const { adapters } = await renderThread({ messages: [message] });
  await pressButton('Open report.pdf');
  await setOnline(false);

  await pressButton('Open report.pdf');

  expect(adapters.fileViewer.openFile).toHaveBeenCalledTimes(2);
});
