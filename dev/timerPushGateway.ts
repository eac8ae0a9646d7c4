import { randomUUID } from 'expo-crypto';

import type { PushGateway, PushMessage } from '../src/services/push/pushGateway';
import type { CoreServices } from '../src/services/services';
import type { CursorPage } from '../src/types/api';

const DEFAULT_INTERVAL_MS = 10_000;
const STATUS_LABELS = ['confirmed', 'in production', 'shipped', 'in transit', 'delivered'];

/** A `PushGateway` without a socket: it emits a status event for the user's newest order on a timer. */
export function createTimerPushGateway(
  { api, reportError }: CoreServices,
  intervalMs = DEFAULT_INTERVAL_MS,
): PushGateway {
  let isRegistered = false;
  let eventCount = 0;

  async function emitStatusEvent(handler: (message: PushMessage) => void): Promise<void> {
    const response = await api.get<CursorPage<{ id: string; number: string }>>('/orders');
    const order = response.data.results[0];
    if (!order) return;
    const target = { resource: 'order', resourceId: order.id } as const;
    handler({ type: 'change', ...target });
    if (!isRegistered) return;
    const statusLabel = STATUS_LABELS[eventCount++ % STATUS_LABELS.length];
    handler({
      type: 'notification',
      notification: {
        id: randomUUID(),
        title: `Order ${order.number} is ${statusLabel}`,
        body: 'Simulated status event',
        createdAt: new Date().toISOString(),
        ...target,
      },
    });
  }

  return {
    async register() {
      isRegistered = true;
    },
    async unregister() {
      isRegistered = false;
    },
    onMessage(handler) {
      handler({ type: 'connected' });
      const timer = setInterval(() => void emitStatusEvent(handler).catch(reportError), intervalMs);
      return () => clearInterval(timer);
    },
  };
}
