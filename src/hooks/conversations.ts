import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../context/ServicesContext';
import { fetchConversations } from '../services/api/chat';
import { CONVERSATIONS_KEY } from '../services/chat/conversationCache';
import type { Conversation } from '../types/chat';

function useConversationsQuery<Data>(
  select: (conversations: Conversation[]) => Data,
): UseQueryResult<Data> {
  const api = useApi();
  return useQuery({
    queryKey: CONVERSATIONS_KEY,
    queryFn: ({ signal }) => fetchConversations(api, signal),
    select,
  });
}

/** Ignores case and combining accents. */
function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function sumUnreadCounts(conversations: Conversation[]): number {
  return conversations.reduce((total, conversation) => total + conversation.unreadCount, 0);
}

/** The conversations whose company name contains `searchText`, newest message first. */
export function useConversations(searchText: string): UseQueryResult<Conversation[]> {
  const searchTerm = normalizeName(searchText.trim());
  return useConversationsQuery((conversations) =>
    conversations.filter(({ companyName }) => normalizeName(companyName).includes(searchTerm)),
  );
}

/** The number of unread chat messages across the user's conversations. */
export function useUnreadChatCount(): number {
  return useConversationsQuery(sumUnreadCounts).data ?? 0;
}
