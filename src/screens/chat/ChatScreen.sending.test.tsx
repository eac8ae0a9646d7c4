import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  COMPANY_ID,
  createChatMessage,
  createChatMessages,
  CUSTOMER,
} from '../../../test/support/chatFactories';
import { renderChat, sendMessage, typeMessage } from '../../../test/support/renderChat';
import { getOutboxMessages } from '../../stores/chatOutbox';
import * as dates from '../../utils/dates';

const BODY = 'Is Thursday still the plan?';

async function renderWithUnacknowledgedMessage() {
  const context = await renderChat();
  await sendMessage(BODY);
  const { clientId } = context.socket.getSentFrames('message')[0]!;
  return { ...context, message: createChatMessage(1, { clientId, body: BODY, author: CUSTOMER }) };
}

async function renderWithRefusedMessage() {
  const context = await renderWithUnacknowledgedMessage();
  await context.socket.receive({
    type: 'error',
    clientId: context.message.clientId,
    code: 'invalid',
    message: 'Check the fields.',
    fieldErrors: { attachments: ['Attach this file again.'] },
  });
  return context;
}

// The list batches its updates on a timer, which would fire outside act().
jest.useFakeTimers();

test('shows a message as sending before its ack', async () => {
  await renderWithUnacknowledgedMessage();

  expect(screen.getByText('Sending…')).toBeOnTheScreen();
});

test('shows a message as sent after its ack', async () => {
  const { socket, message } = await renderWithUnacknowledgedMessage();

  await socket.receive({ type: 'ack', ...message });

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('shows a message once after both its ack and its broadcast', async () => {
  const { socket, message } = await renderWithUnacknowledgedMessage();

  await socket.receive({ type: 'ack', ...message });
  await socket.receive({ type: 'message', ...message });

  expect(await screen.findAllByText(BODY)).toHaveLength(1);
});

test('repeats the clientId after a reconnection when the ack was lost', async () => {
  const { socket, message } = await renderWithUnacknowledgedMessage();

  await socket.reconnect();

  const frame = { companyId: COMPANY_ID, clientId: message.clientId, body: BODY };
  expect(socket.getSentFrames('message')).toMatchObject([frame, frame]);
});

test('empties the outbox when catch-up finds a message whose ack was lost', async () => {
  const { socket, message, setServerMessages } = await renderWithUnacknowledgedMessage();
  setServerMessages([message]);

  await socket.reconnect();

  await screen.findByText('Sent');
  expect(getOutboxMessages()).toEqual([]);
});

test('keeps an acknowledged message on screen while a gap precedes it', async () => {
  const { socket, message } = await renderWithUnacknowledgedMessage();

  await socket.receive({ type: 'ack', ...message, sequenceNumber: 2 });

  expect(screen.getByText(BODY)).toBeOnTheScreen();
});

test('shows why the server refused a message', async () => {
  await renderWithRefusedMessage();

  expect(screen.getByText('Attach this file again.')).toBeOnTheScreen();
});

test('retries a failed message with its clientId', async () => {
  const { socket, message } = await renderWithRefusedMessage();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Retry' }));

  expect(socket.getSentFrames('message')[1]?.clientId).toBe(message.clientId);
});

test('deletes a failed message after confirmation', async () => {
  await renderWithRefusedMessage();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Delete' }));
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Delete message' }));

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('sends one typing frame for consecutive keystrokes', async () => {
  const { socket } = await renderChat();

  await typeMessage('H');
  await typeMessage('He');

  expect(socket.getSentFrames('typing')).toHaveLength(1);
});

test('renders no message row while the user types', async () => {
  await renderChat(createChatMessages(5));
  // Each render of a row formats its time.
  const formatTime = jest.spyOn(dates, 'formatTime').mockClear();

  await typeMessage('Hello');

  expect(formatTime).not.toHaveBeenCalled();
});

test('renders only the new row when a message arrives', async () => {
  const { socket } = await renderChat(createChatMessages(5));
  const formatTime = jest.spyOn(dates, 'formatTime').mockClear();

  await socket.receive({ type: 'message', ...createChatMessage(6) });

  await screen.findByText('Message 6');
  expect(formatTime).toHaveBeenCalledTimes(1);
});
