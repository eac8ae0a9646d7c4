import { COMPANY_ID } from '../../../test/support/chatFactories';
import { findOutboxMessage, updateOutboxMessage } from '../../stores/chatOutbox';
import { ACK_TIMEOUT_MS, createOutboxSender } from './outboxSender';

const CONTENT = { clientId: 'client-1', body: 'Hello', attachments: [] };

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test.each([
  ['sending', 'failed'],
  ['sent', 'sent'],
] as const)('a %s message is %s after the ack timeout', (deliveryStatus, expectedStatus) => {
  createOutboxSender(jest.fn()).send(COMPANY_ID, CONTENT);
  updateOutboxMessage(CONTENT.clientId, { deliveryStatus });

  jest.advanceTimersByTime(ACK_TIMEOUT_MS);

  expect(findOutboxMessage(CONTENT.clientId)?.deliveryStatus).toBe(expectedStatus);
});

test('resends unacknowledged messages in order, and no failed one', () => {
  const sendFrame = jest.fn();
  const sender = createOutboxSender(sendFrame);
  sender.send(COMPANY_ID, { ...CONTENT, clientId: 'first' });
  sender.send(COMPANY_ID, { ...CONTENT, clientId: 'refused' });
  sender.send(COMPANY_ID, { ...CONTENT, clientId: 'second' });
  updateOutboxMessage('refused', { deliveryStatus: 'failed' });
  sendFrame.mockClear();

  sender.resendAll();

  expect(sendFrame.mock.calls.map(([frame]) => frame.clientId)).toEqual(['first', 'second']);
});
