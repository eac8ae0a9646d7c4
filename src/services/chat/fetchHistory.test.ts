import {
  COMPANY_ID,
  createChatMessage,
  createChatMessages,
  createChatRoute,
} from '../../../test/support/chatFactories';
import { createTestServices } from '../../../test/support/testServices';
import { fetchHistory, fetchOlderMessages } from './fetchHistory';
import { getHistoryKey } from './historyCache';

function createServicesWithMessages(count: number) {
  return createTestServices({
    routes: { 'GET /chat': createChatRoute(createChatMessages(count)) },
  });
}

test.each([
  { name: 'extends the cache', cachedCount: 3, serverCount: 5, first: 1 },
  { name: 'keeps the newest 100 messages', cachedCount: 90, serverCount: 150, first: 51 },
  { name: 'replaces a cache that is far behind', cachedCount: 3, serverCount: 5000, first: 4981 },
  {
    name: 'replaces a cache that is ahead of the server',
    cachedCount: 9,
    serverCount: 4,
    first: 1,
  },
])('$name', async ({ cachedCount, serverCount, first }) => {
  const { services } = await createServicesWithMessages(serverCount);
  services.queryClient.setQueryData(getHistoryKey(COMPANY_ID), {
    messages: createChatMessages(cachedCount),
    readSequenceNumber: 0,
    counterpartReadSequenceNumber: 0,
  });

  const history = await fetchHistory(services, COMPANY_ID, new AbortController().signal);

  expect(history.messages).toEqual(createChatMessages(serverCount).slice(first - 1));
});

test.each([
  { oldest: 201, first: 101 },
  { oldest: 31, first: 1 },
])('fetches from message $first up to message $oldest', async ({ oldest, first }) => {
  const { services } = await createServicesWithMessages(300);

  const messages = await fetchOlderMessages(services.api, createChatMessage(oldest));

  expect(messages).toEqual(createChatMessages(oldest - 1).slice(first - 1));
});
