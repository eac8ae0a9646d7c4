import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../context/ServicesContext';
import { buildThread } from '../services/chat/buildThread';
import { getChatClient } from '../services/chat/chatClient';
import { fetchHistory, fetchOlderMessages } from '../services/chat/fetchHistory';
import { getHistoryKey } from '../services/chat/historyCache';
import { getLastSequenceNumber, joinMessages } from '../services/chat/messageSequence';
import { TYPING_FRAME_INTERVAL_MS } from '../services/chat/typingTracker';
import { checkOnline } from '../services/networkToasts';
import { useChatConnectionStore } from '../stores/chatConnection';
import { findOutboxMessage, useChatOutboxStore } from '../stores/chatOutbox';
import type { ChatHistory, ChatMessage } from '../types/chat';
import type { MessageContent, ThreadMessage } from '../types/thread';
import { useIsForeground } from './connectivity';
import { useCurrentUser } from './me';

export function useChatHistory(companyId: string): UseQueryResult<ChatHistory> {
  const services = useServices();
  return useQuery({
    queryKey: getHistoryKey(companyId),
    queryFn: ({ signal }) => fetchHistory(services, companyId, signal),
    // A closed conversation is not refetched after a gap, so it may be behind whatever its age.
    staleTime: 0,
  });
}

export interface OlderMessages {
  status: 'complete' | 'available' | 'loading' | 'failed';
  load: () => void;
}

/** Keeps every message seen while the screen is open, since the cache holds only the newest. */
function useLoadedMessages(cachedMessages: ChatMessage[]): [ChatMessage[], OlderMessages] {
  const { api } = useServices();
  const [loaded, setLoaded] = useState({ cachedMessages, messages: cachedMessages });
  if (loaded.cachedMessages !== cachedMessages) {
    // The cache ends earlier than before only after the server was restored from a backup.
    const isRewound =
      getLastSequenceNumber(cachedMessages) < getLastSequenceNumber(loaded.messages);
    const messages = isRewound ? cachedMessages : joinMessages(loaded.messages, cachedMessages);
    setLoaded({ cachedMessages, messages });
  }
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (oldest: ChatMessage) => fetchOlderMessages(api, oldest),
    onSuccess: (olderMessages) =>
      setLoaded((state) => ({ ...state, messages: joinMessages(olderMessages, state.messages) })),
  });

  const [oldest] = loaded.messages;
  const hasOlder = !!oldest && oldest.sequenceNumber > 1;

  function getStatus(): OlderMessages['status'] {
    if (!hasOlder) return 'complete';
    if (isPending) return 'loading';
    return isError ? 'failed' : 'available';
  }

  function load(): void {
    if (hasOlder && !isPending) mutate(oldest);
  }

  return [loaded.messages, { status: getStatus(), load }];
}

export function useChatThread(
  companyId: string,
  history: ChatHistory,
): { messages: ThreadMessage[]; olderMessages: OlderMessages } {
  const user = useCurrentUser();
  const [loadedMessages, olderMessages] = useLoadedMessages(history.messages);
  const outboxMessages = useChatOutboxStore(
    useShallow((state) => state.messages.filter((message) => message.companyId === companyId)),
  );
  const messages = useMemo(
    () => buildThread({ ...history, messages: loadedMessages }, outboxMessages, user),
    [history, loadedMessages, outboxMessages, user],
  );
  return { messages, olderMessages };
}

interface ChatActions {
  sendMessage: (content: MessageContent) => void;
  retryMessage: (clientId: string) => void;
  sendTyping: () => void;
}

export function useChatActions(companyId: string): ChatActions {
  const client = getChatClient(useServices());
  const sendTyping = useThrottledCallback(
    () => client.sendTyping(companyId),
    TYPING_FRAME_INTERVAL_MS,
    { trailing: false },
  );
  const retryMessage = useCallback(
    (clientId: string) => {
      const message = findOutboxMessage(clientId);
      if (message && checkOnline()) client.sendMessage(message.companyId, message);
    },
    [client],
  );
  return {
    sendMessage: (content) => client.sendMessage(companyId, content),
    retryMessage,
    sendTyping,
  };
}

/** Marks the history as read while `isOnScreen` and the app is in the foreground. */
export function useReadReceipt(companyId: string, history: ChatHistory, isOnScreen: boolean): void {
  const client = getChatClient(useServices());
  const userId = useCurrentUser().id;
  const isForeground = useIsForeground();
  // A frame sent on a dead connection is lost, so each new connection repeats it.
  const connectionCount = useChatConnectionStore((state) => state.connectionCount);
  const lastSequenceNumber = getLastSequenceNumber(history.messages);
  const hasUnread = history.messages.some(
    ({ authorId, sequenceNumber }) =>
      authorId !== userId && sequenceNumber > history.readSequenceNumber,
  );
  const shouldSend = hasUnread && isOnScreen && isForeground;

  useEffect(() => {
    if (shouldSend) client.sendRead(companyId, lastSequenceNumber);
  }, [client, companyId, connectionCount, lastSequenceNumber, shouldSend]);
}

export function useTypingUserName(companyId: string): string | undefined {
  return useChatConnectionStore((state) => state.typingUserByCompanyId[companyId]?.name);
}

export function useHasFailedMessage(companyId: string): boolean {
  return useChatOutboxStore((state) =>
    state.messages.some(
      (message) => message.companyId === companyId && message.deliveryStatus === 'failed',
    ),
  );
}
