import type { Schemas } from '../../types/api';
import type { ChatHistory, OutboxMessage } from '../../types/chat';
import type { ThreadMessage } from '../../types/thread';
import { isInHistory } from './messageSequence';

/** Returns the stored messages, with a status on the user's last one, followed by the outbox. */
export function buildThread(
  history: ChatHistory,
  outboxMessages: OutboxMessage[],
  user: Schemas['Author'],
): ThreadMessage[] {
  const lastOwnMessage = history.messages.findLast((message) => message.authorId === user.id);
  const storedMessages = history.messages.map((message): ThreadMessage => {
    if (message !== lastOwnMessage) return message;
    const isRead = message.sequenceNumber <= history.counterpartReadSequenceNumber;
    return { ...message, deliveryStatus: isRead ? 'read' : 'sent' };
  });
  const pendingMessages = outboxMessages
    .filter((message) => !isInHistory(message, history))
    .map((message) => ({ ...message, author: user }));
  return [...storedMessages, ...pendingMessages];
}
