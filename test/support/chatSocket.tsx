import { act } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { useChatSync } from '../../src/hooks/chatSync';
import * as transportModule from '../../src/services/socket/socketTransport';
import type { ChatClientFrame, ChatFrame } from '../../src/types/chat';

/** Replaces the socket transport with an open one that the test drives. */
export function stubChatSocket() {
  const sentFrames: ChatClientFrame[] = [];
  let handlers: transportModule.SocketHandlers<ChatFrame>;
  jest.spyOn(transportModule, 'createSocketTransport').mockImplementation((_url, _tokens, next) => {
    handlers = next;
    return {
      connect: jest.fn(),
      disconnect: jest.fn(),
      ping: jest.fn(),
      isOpen: () => true,
      send: (frame) => sentFrames.push(frame as ChatClientFrame) > 0,
    };
  });

  return {
    reconnect: () => act(async () => handlers.onOpen()),
    receive: (frame: ChatFrame) => act(async () => handlers.onFrame(frame)),
    getSentFrames: <Type extends ChatClientFrame['type']>(type: Type) =>
      sentFrames.filter((frame): frame is ChatClientFrame & { type: Type } => frame.type === type),
  };
}

/** Runs the chat socket beside `Screen`, as the app's root does. */
export function withChatSync<Props extends object>(Screen: ComponentType<Props>) {
  return function ScreenWithChatSync(props: Props) {
    useChatSync();
    return <Screen {...props} />;
  };
}
