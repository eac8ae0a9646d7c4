import type { Schemas } from '../types/api';
import { createUserStore } from './userStore';

interface ChatConnectionState {
  /** Increments each time the socket opens. */
  connectionCount: number;
  typingUserByCompanyId: Record<string, Schemas['Author'] | undefined>;
}

export const useChatConnectionStore = createUserStore<ChatConnectionState>({
  connectionCount: 0,
  typingUserByCompanyId: {},
});

export function incrementConnectionCount(): void {
  useChatConnectionStore.setState((state) => ({ connectionCount: state.connectionCount + 1 }));
}

export function getTypingUser(companyId: string): Schemas['Author'] | undefined {
  return useChatConnectionStore.getState().typingUserByCompanyId[companyId];
}

export function setTypingUser(companyId: string, user: Schemas['Author'] | undefined): void {
  useChatConnectionStore.setState((state) => ({
    typingUserByCompanyId: { ...state.typingUserByCompanyId, [companyId]: user },
  }));
}
