import { startChat } from '../services/chat/chatClient';
import { useSignedInEffect } from './session';

/** Keeps the chat socket connected. Mount it once, for as long as the user is signed in. */
export function useChatSync(): void {
  useSignedInEffect(startChat);
}
