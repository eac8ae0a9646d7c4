import type { Schemas } from '../../src/types/api';
import type { ChatMessage, Conversation } from '../../src/types/chat';
import type { StubRequest } from './apiStub';

export const COMPANY_ID = 'company-1';
export const CUSTOMER = { id: 'customer-1', name: 'Dana Whitfield', role: 'customer' } as const;
export const COLLEAGUE = { id: 'customer-2', name: 'Owen Baptiste', role: 'customer' } as const;
export const MANAGER = { id: 'manager-1', name: 'Marco Bellini', role: 'manager' } as const;

export function createChatMessage(
  sequenceNumber: number,
  { author = MANAGER, ...overrides }: Partial<ChatMessage> = {},
): ChatMessage {
  return {
    id: `message-${sequenceNumber}`,
    clientId: `client-${sequenceNumber}`,
    companyId: COMPANY_ID,
    sequenceNumber,
    author,
    authorId: author.id,
    body: `Message ${sequenceNumber}`,
    attachments: [],
    at: '2027-01-05T12:00:00Z',
    ...overrides,
  };
}

/** Messages with the sequence numbers 1 to `count`. */
export function createChatMessages(count: number): ChatMessage[] {
  return Array.from({ length: count }, (_, index) => createChatMessage(index + 1));
}

export function createConversation(overrides: Partial<Conversation> = {}): Conversation {
  return {
    companyId: COMPANY_ID,
    companyName: 'Northgate Bakery',
    counterpartName: MANAGER.name,
    lastMessage: null,
    lastSequenceNumber: 0,
    readSequenceNumber: 0,
    counterpartReadSequenceNumber: 0,
    unreadCount: 0,
    ...overrides,
  };
}

/** A `GET /chat` route that pages through `messages` as the server does. */
export function createChatRoute(messages: ChatMessage[]) {
  return ({ params }: StubRequest): Schemas['ChatPage'] => {
    const since = params.since as number | undefined;
    const matches = since === undefined ? [...messages].reverse() : messages.slice(since);
    const pageSize = since === undefined ? 20 : 100;
    return {
      companyId: COMPANY_ID,
      lastSequenceNumber: messages.length,
      readSequenceNumber: 0,
      counterpartReadSequenceNumber: 0,
      results: matches.slice(0, pageSize),
      nextCursor: matches.length > pageSize ? 'next' : null,
    };
  };
}
