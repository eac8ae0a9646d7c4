import { incrementConnectionCount } from '../../stores/chatConnection';
import { useSessionStore } from '../../stores/session';
import type { ChatClientFrame, ChatFrame } from '../../types/chat';
import type { MessageContent } from '../../types/thread';
import { defineService, type Services } from '../services';
import { openSocket, type Socket } from '../socket/openSocket';
import { CONVERSATIONS_KEY, markConversationRead } from './conversationCache';
import { handleChatFrame } from './handleChatFrame';
import { HISTORY_ROOT_KEY } from './historyCache';
import { createOutboxSender } from './outboxSender';
import { pruneOutbox } from './pruneOutbox';
import { createTypingTracker } from './typingTracker';

export interface ChatClient {
  /** Keeps the socket connected until the returned function is called. */
  start(): () => void;
  sendMessage(companyId: string, content: MessageContent): void;
  sendTyping(companyId: string): void;
  sendRead(companyId: string, sequenceNumber: number): void;
}

function createChatClient(services: Services): ChatClient {
  const { queryClient } = services;
  let socket: Socket<ChatClientFrame> | null = null;
  const outboxSender = createOutboxSender(sendFrame);
  const typingTracker = createTypingTracker();

  function sendFrame(frame: ChatClientFrame): boolean {
    return socket?.send(frame) ?? false;
  }

  function handleOpen(): void {
    incrementConnectionCount();
    outboxSender.resendAll();
    for (const queryKey of [HISTORY_ROOT_KEY, CONVERSATIONS_KEY]) {
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
    // A request in flight can predate the connection. The pong shows what it misses.
    sendFrame({ type: 'ping' });
  }

  function handleFrame(frame: ChatFrame): void {
    const { user } = useSessionStore.getState();
    if (!user) return;
    const author = { id: user.id, name: user.name, role: user.role };
    handleChatFrame({ queryClient, user: author, typingTracker }, frame);
    pruneOutbox(queryClient);
  }

  return {
    start() {
      socket = openSocket(services, '/chat', { onOpen: handleOpen, onFrame: handleFrame });
      // Starts the ack timeout of restored messages, in case the socket never opens.
      outboxSender.resendAll();
      const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success') pruneOutbox(queryClient);
      });
      return () => {
        unsubscribe();
        socket?.close();
        socket = null;
        outboxSender.stop();
        typingTracker.hideAll();
      };
    },

    sendMessage: outboxSender.send,

    sendTyping(companyId) {
      sendFrame({ type: 'typing', companyId });
    },

    sendRead(companyId, sequenceNumber) {
      if (sendFrame({ type: 'read', companyId, sequenceNumber })) {
        markConversationRead(queryClient, companyId, sequenceNumber);
      }
    },
  };
}

export const getChatClient = defineService(createChatClient);

export function startChat(services: Services): () => void {
  return getChatClient(services).start();
}
