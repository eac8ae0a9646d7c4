import type { OutboxMessage } from '../types/chat';
import { createPersistedUserStore } from './userStore';

/** In the order of sending. */
export const useChatOutboxStore = createPersistedUserStore('chatOutbox', {
  messages: [] as OutboxMessage[],
});

export function getOutboxMessages(): OutboxMessage[] {
  return useChatOutboxStore.getState().messages;
}

export function findOutboxMessage(clientId: string | undefined): OutboxMessage | undefined {
  return getOutboxMessages().find((message) => message.clientId === clientId);
}

export function removeOutboxMessage(clientId: string): void {
  useChatOutboxStore.setState({
    messages: getOutboxMessages().filter((message) => message.clientId !== clientId),
  });
}

/** Replaces a message with the same `clientId`, and moves it to the end. */
export function appendOutboxMessage(message: OutboxMessage): void {
  const otherMessages = getOutboxMessages().filter(({ clientId }) => clientId !== message.clientId);
  useChatOutboxStore.setState({ messages: [...otherMessages, message] });
}

export function updateOutboxMessage(clientId: string, changes: Partial<OutboxMessage>): void {
  useChatOutboxStore.setState({
    messages: getOutboxMessages().map((message) =>
      message.clientId === clientId ? { ...message, ...changes } : message,
    ),
  });
}
