import type { Schemas } from '../../types/api';

/** A frame of the server, or `connected` when delivery starts and earlier frames may be missing. */
export type PushMessage = Schemas['PushFrame'] | { type: 'connected' };

export interface PushGateway {
  /** Starts notifications for this device. Change messages arrive without it. */
  register(pushToken: string): Promise<void>;
  unregister(pushToken: string): Promise<void>;
  /** Delivers messages to `handler` until the returned function is called. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
