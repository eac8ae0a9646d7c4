import { fireEventAsync, screen } from '@testing-library/react-native';

import { ChatScreen } from '../../src/screens/chat/ChatScreen';
import type { ChatMessage } from '../../src/types/chat';
import { COMPANY_ID, createChatRoute } from './chatFactories';
import { stubChatSocket, withChatSync } from './chatSocket';
import { renderScreen } from './render';
import type { TestServicesOptions } from './testServices';

/** Opens a company's chat, with `messages` on the server, and waits for the composer. */
export async function renderChat(messages: ChatMessage[] = [], options?: TestServicesOptions) {
  const socket = stubChatSocket();
  const context = await renderScreen(withChatSync(ChatScreen), {
    params: { companyId: COMPANY_ID },
    routes: { 'GET /chat': createChatRoute(messages) },
    ...options,
  });
  await screen.findByLabelText('Message');
  return {
    ...context,
    socket,
    setServerMessages: (serverMessages: ChatMessage[]) =>
      context.api.setRoutes({ 'GET /chat': createChatRoute(serverMessages) }),
  };
}

export async function typeMessage(text: string) {
  await fireEventAsync.changeText(screen.getByLabelText('Message'), text);
}

export async function pressSend() {
  await fireEventAsync.press(screen.getByRole('button', { name: 'Send' }));
}

export async function sendMessage(text: string) {
  await typeMessage(text);
  await pressSend();
}
