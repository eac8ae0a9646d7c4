import type { QueryClient } from '@tanstack/react-query';

import type { Schemas } from '../../types/api';
import type { ChatMessage, Conversation } from '../../types/chat';
import { invalidateResource } from '../query/invalidateResource';

export const CONVERSATIONS_KEY = ['conversations'] as const;

function getConversations(queryClient: QueryClient): Conversation[] {
  return queryClient.getQueryData(CONVERSATIONS_KEY) ?? [];
}

function findConversation(queryClient: QueryClient, companyId: string): Conversation | undefined {
  return getConversations(queryClient).find((conversation) => conversation.companyId === companyId);
}

/** Updates the preview and the unread count, and moves the conversation to the top. */
export function addMessageToConversations(
  queryClient: QueryClient,
  message: ChatMessage,
  userId: string,
): void {
  const conversation = findConversation(queryClient, message.companyId);
  if (!conversation || message.sequenceNumber > conversation.lastSequenceNumber + 1) {
    invalidateResource(queryClient, 'chat');
  } else if (message.sequenceNumber > conversation.lastSequenceNumber) {
    const updatedConversation: Conversation = {
      ...conversation,
      lastMessage: message,
      lastSequenceNumber: message.sequenceNumber,
      unreadCount: conversation.unreadCount + (message.authorId === userId ? 0 : 1),
    };
    queryClient.setQueryData(CONVERSATIONS_KEY, [
      updatedConversation,
      ...getConversations(queryClient).filter((other) => other !== conversation),
    ]);
  }
}

/** Clears the unread count when `readSequenceNumber` covers the whole conversation. */
export function markConversationRead(
  queryClient: QueryClient,
  companyId: string,
  readSequenceNumber: number,
): void {
  const conversation = findConversation(queryClient, companyId);
  if (!conversation || readSequenceNumber < conversation.lastSequenceNumber) return;

  queryClient.setQueryData(
    CONVERSATIONS_KEY,
    getConversations(queryClient).map((other) =>
      other === conversation ? { ...other, readSequenceNumber, unreadCount: 0 } : other,
    ),
  );
}

/** Refetches the list and the dashboard when the server's `states` show a lost frame. */
export function verifyConversations(
  queryClient: QueryClient,
  states: Schemas['ConversationState'][],
): void {
  const isCurrent = states.every((state) => {
    const conversation = findConversation(queryClient, state.companyId);
    return (
      conversation?.lastSequenceNumber === state.lastSequenceNumber &&
      conversation.readSequenceNumber === state.readSequenceNumber
    );
  });
  if (!isCurrent) invalidateResource(queryClient, 'chat');
}
