import {
  appendOutboxMessage,
  findOutboxMessage,
  getOutboxMessages,
  updateOutboxMessage,
} from '../../stores/chatOutbox';
import type { ChatClientFrame, OutboxMessage } from '../../types/chat';
import type { MessageContent } from '../../types/thread';

export const ACK_TIMEOUT_MS = 15_000;

export interface OutboxSender {
  /** Stores the message, then transmits it. It fails when no ack arrives in `ACK_TIMEOUT_MS`. */
  send(companyId: string, content: MessageContent): void;
  /** Transmits each unacknowledged message again. The server stores a `clientId` once. */
  resendAll(): void;
  stop(): void;
}

export function createOutboxSender(sendFrame: (frame: ChatClientFrame) => boolean): OutboxSender {
  const timerByClientId = new Map<string, ReturnType<typeof setTimeout>>();

  function handleAckTimeout(clientId: string): void {
    timerByClientId.delete(clientId);
    if (findOutboxMessage(clientId)?.deliveryStatus === 'sending') {
      updateOutboxMessage(clientId, { deliveryStatus: 'failed' });
    }
  }

  function transmit({ companyId, clientId, body, attachments }: OutboxMessage): void {
    clearTimeout(timerByClientId.get(clientId));
    timerByClientId.set(
      clientId,
      setTimeout(() => handleAckTimeout(clientId), ACK_TIMEOUT_MS),
    );
    const attachmentIds = attachments.map((attachment) => attachment.id);
    sendFrame({ type: 'message', companyId, clientId, body, attachments: attachmentIds });
  }

  return {
    send(companyId, { clientId, body, attachments }) {
      const message: OutboxMessage = {
        companyId,
        clientId,
        body,
        attachments,
        at: new Date().toISOString(),
        deliveryStatus: 'sending',
      };
      appendOutboxMessage(message);
      transmit(message);
    },

    resendAll() {
      getOutboxMessages()
        .filter((message) => message.deliveryStatus === 'sending')
        .forEach(transmit);
    },

    stop() {
      timerByClientId.forEach((timer) => clearTimeout(timer));
      timerByClientId.clear();
    },
  };
}
