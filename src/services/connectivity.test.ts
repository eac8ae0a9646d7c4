import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { createErrorResponse, NETWORK_ERROR } from '../../test/support/apiStub';
import { createTestServices } from '../../test/support/testServices';

let context: Awaited<ReturnType<typeof createTestServices>>;
let stopMonitor: () => void;

async function failRequest(failure: object, healthResponse: object | null) {
  context.api.setRoutes({ 'GET /orders': failure, 'GET /health/live': healthResponse });
  await context.services.api.get('/orders').catch(() => {});
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  context = await createTestServices();
  jest.useFakeTimers();
  AppState.currentState = 'active';
  stopMonitor = context.services.connectivity.start();
});

afterEach(() => {
  stopMonitor();
  jest.useRealTimers();
});

test('goes offline when the device loses its link', () => {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.calls[0]!;

  listener({ isConnected: false } as NetInfoState);

  expect(onlineManager.isOnline()).toBe(false);
});

test('starts unfocused after a background launch', () => {
  stopMonitor();
  AppState.currentState = 'background';

  stopMonitor = context.services.connectivity.start();

  expect(focusManager.isFocused()).toBe(false);
});

test('goes offline when a request and the health probe both fail', async () => {
  await failRequest(NETWORK_ERROR, NETWORK_ERROR);

  expect(onlineManager.isOnline()).toBe(false);
});

test('stays online when one route fails and the health probe succeeds', async () => {
  await failRequest(createErrorResponse(500), null);

  expect(onlineManager.isOnline()).toBe(true);
});

test('returns online when the server answers again', async () => {
  await failRequest(NETWORK_ERROR, NETWORK_ERROR);
  context.api.setRoutes({ 'GET /health/live': null });

  await jest.advanceTimersByTimeAsync(3_000);

  expect(onlineManager.isOnline()).toBe(true);
});
