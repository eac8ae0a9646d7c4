import type { QueryClient } from '@tanstack/react-query';

import { getOutboxMessages, removeOutboxMessage } from '../../stores/chatOutbox';
import { getHistory } from './historyCache';
import { isInHistory } from './messageSequence';

/** Removes the outbox messages that a frame or a response has added to their history. */
export function pruneOutbox(queryClient: QueryClient): void {
  for (const message of getOutboxMessages()) {
    const history = getHistory(queryClient, message.companyId);
    if (history && isInHistory(message, history)) removeOutboxMessage(message.clientId);
  }
}
