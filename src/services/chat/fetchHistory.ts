import type { ChatHistory, ChatMessage } from '../../types/chat';
import { fetchChatPage } from '../api/chat';
import type { ApiClient } from '../api/client';
import type { Services } from '../services';
import { getHistory, mergeIntoHistory } from './historyCache';
import { getLastSequenceNumber } from './messageSequence';

/** The server's page size for a request with `since`. */
const SINCE_PAGE_SIZE = 100;

/** Extends the cached history to the present, or replaces one that is more than a page behind. */
export async function fetchHistory(
  { api, queryClient }: Services,
  companyId: string,
  signal: AbortSignal,
): Promise<ChatHistory> {
  const cachedHistory = getHistory(queryClient, companyId);
  if (cachedHistory) {
    const since = getLastSequenceNumber(cachedHistory.messages);
    const page = await fetchChatPage(api, { companyId, since }, signal);
    // The server is behind the cache after a backup has been restored.
    if (page.nextCursor === null && page.lastSequenceNumber >= since) {
      // Frames may have extended the cache during the request.
      const history = getHistory(queryClient, companyId) ?? cachedHistory;
      return mergeIntoHistory(history, { ...page, messages: page.results });
    }
  }
  const page = await fetchChatPage(api, { companyId }, signal);
  return {
    messages: [...page.results].reverse(),
    readSequenceNumber: page.readSequenceNumber,
    counterpartReadSequenceNumber: page.counterpartReadSequenceNumber,
  };
}

/** Returns the page that precedes `oldest`, oldest first. Sequence numbers have no gaps. */
export async function fetchOlderMessages(
  api: ApiClient,
  oldest: ChatMessage,
): Promise<ChatMessage[]> {
  const since = Math.max(0, oldest.sequenceNumber - 1 - SINCE_PAGE_SIZE);
  const page = await fetchChatPage(api, { companyId: oldest.companyId, since });
  return page.results.filter((message) => message.sequenceNumber < oldest.sequenceNumber);
}
