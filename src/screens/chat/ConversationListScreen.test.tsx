import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  createChatMessage,
  createConversation,
  CUSTOMER,
} from '../../../test/support/chatFactories';
import { stubChatSocket, withChatSync } from '../../../test/support/chatSocket';
import { createManager, createPage } from '../../../test/support/factories';
import { renderScreen } from '../../../test/support/render';
import { ConversationListScreen } from './ConversationListScreen';

const MANY_NAMES = ['Crème Dairy', 'B', 'C', 'D', 'E', 'F', 'G', 'Harbor Bakery'];

async function renderConversations(names: string[]) {
  const socket = stubChatSocket();
  const managedCompanies = names.map((name, index) => ({ id: `company-${index + 1}`, name }));
  const conversations = managedCompanies.map(({ id, name }) =>
    createConversation({ companyId: id, companyName: name }),
  );
  const context = await renderScreen(withChatSync(ConversationListScreen), {
    user: createManager({ managedCompanies }),
    routes: { 'GET /conversations': createPage(conversations) },
  });
  await screen.findByText(names[0]!);
  return { ...context, socket };
}

test("opens a company's chat", async () => {
  const { onNavigate } = await renderConversations(['Harbor Bakery']);

  await fireEventAsync.press(screen.getByText('Harbor Bakery'));

  expect(onNavigate).toHaveBeenCalledWith('Chat', { companyId: 'company-1' });
});

test('counts an incoming message once when its frame arrives twice', async () => {
  const { socket } = await renderConversations(['Harbor Bakery']);
  const message = createChatMessage(1, { author: CUSTOMER });

  await socket.receive({ type: 'message', ...message });
  await socket.receive({ type: 'message', ...message });

  expect(await screen.findByLabelText(/1 unread · Dana Whitfield: Message 1/)).toBeOnTheScreen();
});

test('moves the conversation with the newest message to the top', async () => {
  const { socket } = await renderConversations(['Harbor Bakery', 'Orchard Drinks']);

  await socket.receive({ type: 'message', ...createChatMessage(1, { companyId: 'company-2' }) });

  await screen.findByText('You: Message 1');
  expect(screen.getAllByText(/Harbor|Orchard/)[0]).toHaveTextContent('Orchard Drinks');
});

test('refetches when a pong shows a lost message', async () => {
  const { api, socket } = await renderConversations(['Harbor Bakery']);
  const conversation = createConversation({ lastSequenceNumber: 3, unreadCount: 3 });
  api.setRoutes({ 'GET /conversations': createPage([conversation]) });

  await socket.receive({ type: 'pong', conversations: [conversation] });

  expect(await screen.findByLabelText(/3 unread/)).toBeOnTheScreen();
});

test('searches a long list without regard to case and accents', async () => {
  await renderConversations(MANY_NAMES);

  await fireEventAsync.changeText(screen.getByRole('searchbox'), 'creme');

  expect(screen.getAllByLabelText(/No messages yet/)).toHaveLength(1);
});

test('has no search field for a short list', async () => {
  await renderConversations(['Harbor Bakery']);

  expect(screen.queryByRole('searchbox')).toBeNull();
});
