import type { QueryClient } from '@tanstack/react-query';

import type { ChatHistory, ChatMessage } from '../../types/chat';
import { getLastSequenceNumber, hasGapBefore, joinMessages } from './messageSequence';

/** The cache is written to the device on each change, so it holds only the newest messages. */
const MAX_CACHED_MESSAGE_COUNT = 100;

export const HISTORY_ROOT_KEY = ['chat'] as const;

export function getHistoryKey(companyId: string): readonly ['chat', string] {
  return [...HISTORY_ROOT_KEY, companyId];
}

export function getHistory(queryClient: QueryClient, companyId: string): ChatHistory | undefined {
  return queryClient.getQueryData(getHistoryKey(companyId));
}

/** Frames and responses can arrive in any order, so a read position never decreases. */
export function mergeIntoHistory(
  history: ChatHistory,
  {
    messages = [],
    readSequenceNumber = 0,
    counterpartReadSequenceNumber = 0,
  }: Partial<ChatHistory>,
): ChatHistory {
  return {
    messages: joinMessages(history.messages, messages).slice(-MAX_CACHED_MESSAGE_COUNT),
    readSequenceNumber: Math.max(history.readSequenceNumber, readSequenceNumber),
    counterpartReadSequenceNumber: Math.max(
      history.counterpartReadSequenceNumber,
      counterpartReadSequenceNumber,
    ),
  };
}

function getVersion(history: ChatHistory): number {
  return (
    getLastSequenceNumber(history.messages) +
    history.readSequenceNumber +
    history.counterpartReadSequenceNumber
  );
}

/** Writes nothing when the history is not cached or already contains `changes`. */
export function updateHistory(
  queryClient: QueryClient,
  companyId: string,
  changes: Partial<ChatHistory>,
): void {
  const history = getHistory(queryClient, companyId);
  if (!history) return;

  const updatedHistory = mergeIntoHistory(history, changes);
  if (getVersion(updatedHistory) > getVersion(history)) {
    queryClient.setQueryData(getHistoryKey(companyId), updatedHistory);
  }
}

/** Refetches an open conversation that ends before `sequenceNumber`. Others refetch when opened. */
export async function catchUpHistory(
  queryClient: QueryClient,
  companyId: string,
  sequenceNumber: number,
): Promise<void> {
  const queryKey = getHistoryKey(companyId);

  async function refetchIfBehind(): Promise<void> {
    const messages = getHistory(queryClient, companyId)?.messages ?? [];
    if (getLastSequenceNumber(messages) < sequenceNumber) {
      await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
  }

  await refetchIfBehind();
  // The first call can join a request that the server answered before it stored the message.
  if (queryClient.getQueryState(queryKey)?.status === 'success') await refetchIfBehind();
}

export function addMessageToHistory(queryClient: QueryClient, message: ChatMessage): void {
  const history = getHistory(queryClient, message.companyId);
  if (history && !hasGapBefore(history.messages, message)) {
    updateHistory(queryClient, message.companyId, { messages: [message] });
  } else {
    void catchUpHistory(queryClient, message.companyId, message.sequenceNumber);
  }
}
