/** @jest-environment node */
import { WebSocket } from 'ws';

import { setUpFakeProcess } from '../../../test/fakes/fakeProcess';
import { waitUntil } from '../../../test/support/waitUntil';
import { PING_INTERVAL_MS, PONG_TIMEOUT_MS } from './heartbeat';
import { createSocketTransport, type SocketTransport } from './socketTransport';

const echoServer = setUpFakeProcess('echo_server.py');
const handlers = { onOpen: jest.fn(), onFrame: jest.fn(), onClose: jest.fn() };
const tokenManager = { getFreshAccessToken: jest.fn(), invalidateAccessToken: jest.fn() };
let transport: SocketTransport<object>;

async function waitForOpenCount(count: number) {
  await waitUntil(() => expect(handlers.onOpen).toHaveBeenCalledTimes(count));
}

async function closeFromServer(command: object) {
  transport.send(command);
  await waitUntil(() => expect(handlers.onClose).toHaveBeenCalled());
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  Object.assign(globalThis, { WebSocket });
  tokenManager.getFreshAccessToken.mockResolvedValue('first-token');
  transport = createSocketTransport(`${echoServer.url}/push`, tokenManager, handlers);
  transport.connect();
  await jest.advanceTimersByTimeAsync(0);
  await waitForOpenCount(1);
});

afterEach(() => {
  transport.disconnect();
  jest.useRealTimers();
});

test('skips a malformed frame and delivers the next', async () => {
  transport.send({ type: 'raw', text: '{' });
  transport.send({ type: 'message', body: '안녕' });

  await waitUntil(() =>
    expect(handlers.onFrame.mock.calls).toEqual([[{ type: 'message', body: '안녕' }]]),
  );
});

test('reconnects with a fresh token after a dropped connection', async () => {
  tokenManager.getFreshAccessToken.mockResolvedValue('second-token');
  await closeFromServer({ type: 'drop' });

  await jest.advanceTimersByTimeAsync(1_000);
  await waitForOpenCount(2);
  transport.send({ type: 'getPath' });

  await waitUntil(() =>
    expect(handlers.onFrame).toHaveBeenCalledWith({
      type: 'path',
      path: '/push?token=second-token',
    }),
  );
});

test('doubles the reconnection delay from 1 s up to 30 s', async () => {
  const startTime = Date.now();
  const attemptSeconds: number[] = [];
  tokenManager.getFreshAccessToken.mockImplementation(async () => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    throw new Error('Server unreachable');
  });
  await closeFromServer({ type: 'drop' });

  await jest.advanceTimersByTimeAsync(91_000);

  expect(attemptSeconds).toEqual([1, 3, 7, 15, 31, 61, 91]);
});

test('invalidates the token on close code 4401', async () => {
  await closeFromServer({ type: 'close', code: 4401 });

  expect(tokenManager.invalidateAccessToken).toHaveBeenCalledWith('first-token');
});

test('keeps a connection that answers a ping', async () => {
  await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS);
  await waitUntil(() => expect(handlers.onFrame).toHaveBeenCalled());

  await jest.advanceTimersByTimeAsync(PONG_TIMEOUT_MS);

  expect(handlers.onClose).not.toHaveBeenCalled();
});

test('replaces a connection that does not answer a ping', async () => {
  transport.send({ type: 'mute' });

  await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS + PONG_TIMEOUT_MS + 1);

  await waitForOpenCount(2);
});

test('refuses to send while reconnecting', async () => {
  await closeFromServer({ type: 'drop' });

  expect(transport.send({ type: 'message' })).toBe(false);
});

test('does not reconnect after disconnect', async () => {
  transport.disconnect();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(tokenManager.getFreshAccessToken).toHaveBeenCalledTimes(1);
});
