import type { ChatHistory, ChatMessage, OutboxMessage } from '../../types/chat';

/** 0 for an empty conversation, whose first message gets sequence number 1. */
export function getLastSequenceNumber(messages: readonly ChatMessage[]): number {
  return messages.at(-1)?.sequenceNumber ?? 0;
}

export function hasGapBefore(messages: readonly ChatMessage[], next: ChatMessage): boolean {
  return next.sequenceNumber > getLastSequenceNumber(messages) + 1;
}

/** Joins two ascending runs without duplicates. When a gap separates them, returns `newer` alone. */
export function joinMessages(older: ChatMessage[], newer: ChatMessage[]): ChatMessage[] {
  if (newer[0] && hasGapBefore(older, newer[0])) return newer;

  const lastSequenceNumber = getLastSequenceNumber(older);
  const additions = newer.filter((message) => message.sequenceNumber > lastSequenceNumber);
  return additions.length > 0 ? [...older, ...additions] : older;
}

/** Whether the history has reached an outbox message, whose ack may have been lost. */
export function isInHistory(message: OutboxMessage, { messages }: ChatHistory): boolean {
  if (message.sequenceNumber === undefined) {
    return messages.some(({ clientId }) => clientId === message.clientId);
  }
  return message.sequenceNumber <= getLastSequenceNumber(messages);
}
