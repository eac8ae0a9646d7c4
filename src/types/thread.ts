import type { Schemas } from './api';

export type DeliveryStatus = 'sending' | 'sent' | 'read' | 'failed';

/** A chat or inquiry message. The server's messages have this shape. */
export interface ThreadMessage extends Pick<
  Schemas['ChatMessage'],
  'clientId' | 'author' | 'body' | 'attachments' | 'at'
> {
  /** Shown below the message. */
  deliveryStatus?: DeliveryStatus;
  /** Why the server refused a failed message. */
  errorMessage?: string;
}

export type MessageContent = Pick<ThreadMessage, 'clientId' | 'body' | 'attachments'>;
