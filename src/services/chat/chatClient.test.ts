/** @jest-environment node */
import { WebSocket } from 'ws';

import { setUpFakeProcess } from '../../../test/fakes/fakeProcess';
import { createMemoryAdapters } from '../../../test/adapters';
import { COMPANY_ID } from '../../../test/support/chatFactories';
import { createTestServices } from '../../../test/support/testServices';
import { waitUntil } from '../../../test/support/waitUntil';
import { getChatClient, type ChatClient } from './chatClient';
import { handleChatFrame } from './handleChatFrame';

// The echo server returns the client's own frames, which lack the fields of the server's.
jest.mock('./handleChatFrame');

const echoServer = setUpFakeProcess('echo_server.py');
const CONTENT = { clientId: 'client-1', body: '안녕 👍', attachments: [] };
const MESSAGE_FRAME = { type: 'message', companyId: COMPANY_ID, ...CONTENT };
const connections: WebSocket[] = [];
let client: ChatClient;
let stopClient: () => void;

class RecordedWebSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    connections.push(this);
  }
}

async function waitForEchoedMessages(expectedFrames: object[]) {
  await waitUntil(() => {
    const frames = jest.mocked(handleChatFrame).mock.calls.map(([, frame]) => frame);
    expect(frames.filter((frame) => frame.type === 'message')).toEqual(expectedFrames);
  });
}

beforeEach(async () => {
  Object.assign(globalThis, { WebSocket: RecordedWebSocket });
  const adapters = { ...createMemoryAdapters(), apiUrl: echoServer.url };
  client = getChatClient((await createTestServices({ adapters })).services);
  stopClient = client.start();
});

afterEach(() => stopClient());

test('transmits a message that was sent before the socket opened', async () => {
  client.sendMessage(COMPANY_ID, CONTENT);

  await waitForEchoedMessages([MESSAGE_FRAME]);
});

test('transmits an unacknowledged message again after a dropped connection', async () => {
  client.sendMessage(COMPANY_ID, CONTENT);
  await waitForEchoedMessages([MESSAGE_FRAME]);

  connections.at(-1)?.terminate();

  await waitForEchoedMessages([MESSAGE_FRAME, MESSAGE_FRAME]);
});
