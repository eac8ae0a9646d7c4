import './messageEventPolyfill';

import ReconnectingWebSocket from 'partysocket/ws';

import { REQUEST_TIMEOUT_MS } from '../api/client';
import type { TokenManager } from '../session/tokenManager';
import { createHeartbeat } from './heartbeat';

const UNAUTHORIZED_CLOSE_CODE = 4401;

const RECONNECT_OPTIONS = {
  minReconnectionDelay: 1_000,
  reconnectionDelayGrowFactor: 2,
  maxReconnectionDelay: 30_000,
  connectionTimeout: REQUEST_TIMEOUT_MS,
  maxEnqueuedMessages: 0,
};

export interface SocketHandlers<Incoming> {
  /** Runs on the first connection and on each reconnection: catch up here. */
  onOpen: () => void;
  onFrame: (frame: Incoming) => void;
  onClose?: () => void;
}

export interface SocketTransport<Outgoing> {
  /** Connects at once, discarding the current connection and its backoff. */
  connect(): void;
  disconnect(): void;
  isOpen(): boolean;
  /** Pings an open connection, and reconnects if no answer arrives. */
  ping(): void;
  /** Returns false, and queues nothing, when the connection is not open. */
  send(frame: Outgoing): boolean;
}

function parseFrame(data: unknown): unknown {
  try {
    return JSON.parse(String(data));
  } catch {
    return null;
  }
}

/** An authenticated JSON WebSocket that reconnects after 1, 2, 4 ... 30 s. */
export function createSocketTransport<Incoming, Outgoing>(
  url: string,
  tokenManager: Pick<TokenManager, 'getFreshAccessToken' | 'invalidateAccessToken'>,
  handlers: SocketHandlers<Incoming>,
): SocketTransport<Outgoing> {
  let socket: ReconnectingWebSocket | null = null;
  let accessToken = '';
  const heartbeat = createHeartbeat(() => send({ type: 'ping' }), connect);

  async function getAuthenticatedUrl(): Promise<string> {
    accessToken = await tokenManager.getFreshAccessToken();
    return `${url}?token=${encodeURIComponent(accessToken)}`;
  }

  // partysocket's own reconnect() waits out a running backoff, so each call starts a new instance.
  function connect(): void {
    disconnect();
    socket = new ReconnectingWebSocket(getAuthenticatedUrl, null, RECONNECT_OPTIONS);
    socket.onopen = () => {
      heartbeat.recordActivity();
      handlers.onOpen();
    };
    socket.onmessage = (event) => {
      heartbeat.recordActivity();
      const frame = parseFrame(event.data);
      if (frame) {
        handlers.onFrame(frame as Incoming);
      }
    };
    socket.onclose = (event) => {
      heartbeat.stop();
      if (event.code === UNAUTHORIZED_CLOSE_CODE) {
        tokenManager.invalidateAccessToken(accessToken);
      }
      handlers.onClose?.();
    };
  }

  function disconnect(): void {
    heartbeat.stop();
    if (socket) {
      socket.close();
      // An instance that was waiting to reconnect can still emit a close event.
      socket.onclose = null;
      socket = null;
    }
  }

  function isOpen(): boolean {
    return socket?.readyState === ReconnectingWebSocket.OPEN;
  }

  function send(frame: unknown): boolean {
    return socket?.send(JSON.stringify(frame)) ?? false;
  }

  return { connect, disconnect, isOpen, ping: heartbeat.pingNow, send };
}
