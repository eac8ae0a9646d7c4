import type { Schemas } from './api';
import type { MessageContent } from './thread';

export type ChatMessage = Schemas['ChatMessage'];
export type ChatFrame = Schemas['ChatFrame'];
export type ChatClientFrame = Schemas['ChatClientFrameRequest'];
export type Conversation = Schemas['Conversation'];

export type ReadPositions = Pick<
  Schemas['ConversationState'],
  'readSequenceNumber' | 'counterpartReadSequenceNumber'
>;

export interface ChatHistory extends ReadPositions {
  /** The newest messages, oldest first, with consecutive sequence numbers. */
  messages: ChatMessage[];
}

/** A message of this user that is not in the history yet. */
export interface OutboxMessage extends MessageContent {
  companyId: string;
  at: string;
  deliveryStatus: 'sending' | 'sent' | 'failed';
  /** Set by the ack. */
  sequenceNumber?: number;
  errorMessage?: string;
}
