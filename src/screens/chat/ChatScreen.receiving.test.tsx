import { focusManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { NETWORK_ERROR } from '../../../test/support/apiStub';
import {
  COLLEAGUE,
  COMPANY_ID,
  createChatMessage,
  createChatMessages,
  createChatRoute,
  createConversation,
  CUSTOMER,
  MANAGER,
} from '../../../test/support/chatFactories';
import { createCustomer, createManager } from '../../../test/support/factories';
import { renderChat } from '../../../test/support/renderChat';

// The list batches its updates on a timer, which would fire outside act().
jest.useFakeTimers();

test('shows a message once when its frame arrives twice', async () => {
  const { socket } = await renderChat(createChatMessages(1));

  await socket.receive({ type: 'message', ...createChatMessage(2) });
  await socket.receive({ type: 'message', ...createChatMessage(2) });

  expect(await screen.findAllByText('Message 2')).toHaveLength(1);
});

test('catches up when a frame skips a sequence number', async () => {
  const { socket, setServerMessages } = await renderChat(createChatMessages(1));
  setServerMessages(createChatMessages(3));

  await socket.receive({ type: 'message', ...createChatMessage(3) });

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

test('catches up when a pong is ahead of the history', async () => {
  const { socket, setServerMessages } = await renderChat(createChatMessages(1));
  setServerMessages(createChatMessages(2));

  await socket.receive({
    type: 'pong',
    conversations: [createConversation({ lastSequenceNumber: 2 })],
  });

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

test('catches up again when the request in flight predates the message', async () => {
  const { api, socket, setServerMessages } = await renderChat(createChatMessages(1));
  let releaseResponse = () => {};
  const released = new Promise<void>((resolve) => (releaseResponse = resolve));
  const outdatedRoute = createChatRoute(createChatMessages(2));
  api.setRoutes({ 'GET /chat': (request) => released.then(() => outdatedRoute(request)) });
  await socket.reconnect();
  setServerMessages(createChatMessages(3));

  await socket.receive({ type: 'message', ...createChatMessage(3) });
  releaseResponse();

  expect(await screen.findByText('Message 3')).toBeOnTheScreen();
});

test('requests only the missed messages after a reconnection', async () => {
  const { api, socket, setServerMessages } = await renderChat(createChatMessages(2));
  setServerMessages(createChatMessages(3));

  await socket.reconnect();

  await screen.findByText('Message 3');
  expect(api.getRequests('GET /chat').at(-1)?.params).toEqual({ companyId: COMPANY_ID, since: 2 });
});

test('drops the messages that a restored server no longer has', async () => {
  const { socket, setServerMessages } = await renderChat(createChatMessages(2));
  setServerMessages(createChatMessages(1));

  await socket.reconnect();

  await waitFor(() => expect(screen.queryByText('Message 2')).toBeNull());
});

test('sends a read frame for the messages on screen', async () => {
  const { socket } = await renderChat(createChatMessages(2));

  expect(socket.getSentFrames('read')).toEqual([
    { type: 'read', companyId: COMPANY_ID, sequenceNumber: 2 },
  ]);
});

test('sends no read frame in the background', async () => {
  const { socket } = await renderChat();
  await act(async () => focusManager.setFocused(false));

  await socket.receive({ type: 'message', ...createChatMessage(1) });

  await screen.findByText('Message 1');
  expect(socket.getSentFrames('read')).toEqual([]);
});

test.each([
  ['Read', MANAGER],
  ['Sent', COLLEAGUE],
])('shows "%s" after a read frame from %j', async (status, user) => {
  const { socket } = await renderChat([createChatMessage(1, { author: CUSTOMER })]);

  await socket.receive({ type: 'read', companyId: COMPANY_ID, user, sequenceNumber: 1 });

  expect(await screen.findByText(status)).toBeOnTheScreen();
});

test('shows who is typing', async () => {
  const { socket } = await renderChat();

  await socket.receive({ type: 'typing', companyId: COMPANY_ID, user: MANAGER });

  expect(screen.getByLabelText('Marco Bellini is typing')).toBeOnTheScreen();
});

test('hides the typing bubble when the message arrives', async () => {
  const { socket } = await renderChat();
  await socket.receive({ type: 'typing', companyId: COMPANY_ID, user: MANAGER });

  await socket.receive({ type: 'message', ...createChatMessage(1) });

  await screen.findByText('Message 1');
  expect(screen.queryByLabelText('Marco Bellini is typing')).toBeNull();
});

test("names the author of a colleague's message", async () => {
  await renderChat([createChatMessage(1, { author: COLLEAGUE })]);

  expect(screen.getByText('Owen Baptiste')).toBeOnTheScreen();
});

test("names a company's only contact once, in the manager's header", async () => {
  const authors = [CUSTOMER, MANAGER, CUSTOMER];
  const messages = authors.map((author, index) => createChatMessage(index + 1, { author }));

  await renderChat(messages, { user: createManager() });

  expect(screen.getAllByText(CUSTOMER.name)).toHaveLength(1);
});

test('loads older messages at the end of the list', async () => {
  await renderChat(createChatMessages(150));

  await fireEventAsync(screen.getByTestId('message-list'), 'endReached');

  await screen.findByRole('button', { name: 'Load earlier messages' });
  expect(screen.getByTestId('message-list').props.data).toHaveLength(120);
});

test('offers to load older messages again after a failure', async () => {
  const { api } = await renderChat(createChatMessages(21));
  api.setRoutes({ 'GET /chat': NETWORK_ERROR });

  await fireEventAsync(screen.getByTestId('message-list'), 'endReached');

  expect(await screen.findByRole('button', { name: 'Load earlier messages' })).toBeOnTheScreen();
});

test('tells a customer without a manager that messages will wait', async () => {
  await renderChat([], { user: createCustomer({ manager: null }) });

  expect(screen.getByText(/waiting for your manager/)).toBeOnTheScreen();
});
