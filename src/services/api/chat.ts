import type { QueryParams, Schemas } from '../../types/api';
import type { Conversation } from '../../types/chat';
import type { ApiClient } from './client';

/** With `since`, the messages after that sequence number, oldest first. Without it, newest first. */
export async function fetchChatPage(
  api: ApiClient,
  params: QueryParams<'/chat'>,
  signal?: AbortSignal,
): Promise<Schemas['ChatPage']> {
  return (await api.get<Schemas['ChatPage']>('/chat', { params, signal })).data;
}

export async function fetchConversations(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<Conversation[]> {
  return (await api.get<Schemas['ConversationList']>('/conversations', { signal })).data.results;
}
