import type { QueryClient } from '@tanstack/react-query';

import { findOutboxMessage, updateOutboxMessage } from '../../stores/chatOutbox';
import type { Schemas } from '../../types/api';
import type { ChatFrame, ChatMessage } from '../../types/chat';
import {
  addMessageToConversations,
  markConversationRead,
  verifyConversations,
} from './conversationCache';
import { addMessageToHistory, catchUpHistory, updateHistory } from './historyCache';
import type { TypingTracker } from './typingTracker';

interface FrameContext {
  queryClient: QueryClient;
  user: Schemas['Author'];
  typingTracker: TypingTracker;
}

function handleMessage(
  { queryClient, user, typingTracker }: FrameContext,
  message: ChatMessage,
): void {
  addMessageToHistory(queryClient, message);
  addMessageToConversations(queryClient, message, user.id);
  typingTracker.hide(message.companyId, message.authorId);
}

// The server broadcasts no message frame for a repeated `clientId`, so the ack adds the message.
function handleAck(context: FrameContext, ack: Schemas['ChatAckFrame']): void {
  const { id, clientId, companyId, sequenceNumber, at } = ack;
  const outboxMessage = findOutboxMessage(clientId);
  if (!outboxMessage) return;

  updateOutboxMessage(clientId, { deliveryStatus: 'sent', sequenceNumber, at });
  handleMessage(context, {
    id,
    clientId,
    companyId,
    sequenceNumber,
    at,
    authorId: context.user.id,
    author: context.user,
    body: outboxMessage.body,
    attachments: outboxMessage.attachments,
  });
}

function handleRead({ queryClient, user }: FrameContext, frame: Schemas['ChatReadFrame']): void {
  const { companyId, sequenceNumber } = frame;
  if (frame.user.id === user.id) {
    updateHistory(queryClient, companyId, { readSequenceNumber: sequenceNumber });
    markConversationRead(queryClient, companyId, sequenceNumber);
  } else if (frame.user.role !== user.role) {
    updateHistory(queryClient, companyId, { counterpartReadSequenceNumber: sequenceNumber });
  }
}

function handlePong({ queryClient }: FrameContext, frame: Schemas['ChatPongFrame']): void {
  for (const { companyId, lastSequenceNumber, ...readPositions } of frame.conversations) {
    updateHistory(queryClient, companyId, readPositions);
    void catchUpHistory(queryClient, companyId, lastSequenceNumber);
  }
  verifyConversations(queryClient, frame.conversations);
}

function handleError({ clientId, message, fieldErrors = {} }: Schemas['ErrorFrame']): void {
  if (!clientId) return;
  const errorMessage = Object.values(fieldErrors).flat()[0] ?? message;
  updateOutboxMessage(clientId, { deliveryStatus: 'failed', errorMessage });
}

export function handleChatFrame(context: FrameContext, frame: ChatFrame): void {
  switch (frame.type) {
    case 'message':
      return handleMessage(context, frame);
    case 'ack':
      return handleAck(context, frame);
    case 'typing':
      return context.typingTracker.show(frame.companyId, frame.user);
    case 'read':
      return handleRead(context, frame);
    case 'pong':
      return handlePong(context, frame);
    case 'error':
      return handleError(frame);
  }
}
