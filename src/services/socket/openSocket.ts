import { focusManager, onlineManager } from '@tanstack/react-query';

import type { CoreServices } from '../services';
import { createSocketTransport, type SocketHandlers } from './socketTransport';

export interface Socket<Outgoing> {
  /** Returns false, and queues nothing, when the connection is not open. */
  send(frame: Outgoing): boolean;
  close(): void;
}

/**
 * Keeps a socket to `path` connected while the app is online, until `close`. It stays open in the
 * background for as long as the system allows, and is checked on each return to the foreground.
 */
export function openSocket<Incoming, Outgoing = never>(
  { adapters, tokenManager, connectivity }: CoreServices,
  path: string,
  handlers: SocketHandlers<Incoming>,
): Socket<Outgoing> {
  const url = adapters.apiUrl.replace(/^http/, 'ws') + path;
  const transport = createSocketTransport<Incoming, Outgoing>(url, tokenManager, {
    ...handlers,
    onClose() {
      connectivity.checkServer();
      handlers.onClose?.();
    },
  });

  function applyOnlineState(isOnline: boolean): void {
    if (isOnline) {
      transport.connect();
    } else {
      transport.disconnect();
    }
  }

  function verifyConnection(isFocused: boolean): void {
    if (isFocused && transport.isOpen()) {
      transport.ping();
    } else if (isFocused) {
      applyOnlineState(onlineManager.isOnline());
    }
  }

  const unsubscribeOnline = onlineManager.subscribe(applyOnlineState);
  const unsubscribeFocus = focusManager.subscribe(verifyConnection);
  applyOnlineState(onlineManager.isOnline());

  return {
    send: transport.send,
    close() {
      unsubscribeOnline();
      unsubscribeFocus();
      transport.disconnect();
    },
  };
}
