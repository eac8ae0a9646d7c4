import { act, screen } from '@testing-library/react-native';

import { startPush } from '../src/services/push/startPush';
import { createPage } from '../test/support/factories';
import { renderScreen } from '../test/support/render';
import { createTimerPushGateway } from './timerPushGateway';

const INTERVAL_MS = 1_000;
const router = { openTarget: jest.fn(), isTargetVisible: () => false };
const routes = {
  'GET /orders': createPage([{ id: 'order-1', number: 'SO-1042' }]),
  'GET /notifications': createPage([]),
  'POST /notifications/ack': null,
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows a toast for a status event', async () => {
  const { services } = await renderScreen(() => null, { routes });
  const pushGateway = createTimerPushGateway(services, INTERVAL_MS);
  const stopPush = startPush({ ...services, pushGateway }, router);

  await act(() => jest.advanceTimersByTimeAsync(INTERVAL_MS));
  stopPush();

  expect(screen.getByText('Order SO-1042 is confirmed')).toBeOnTheScreen();
});
