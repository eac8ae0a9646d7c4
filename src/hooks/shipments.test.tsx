import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { createErrorResponse } from '../../test/support/apiStub';
import { renderHookWithServices } from '../../test/support/render';
import { useTracking } from './shipments';

const ROUTE = 'GET /shipments/shipment-1';

async function renderTracking(isVisible: boolean, response: object = { id: 'shipment-1' }) {
  const { api } = await renderHookWithServices(() => useTracking('shipment-1', isVisible), {
    routes: { [ROUTE]: response },
  });
  return () => api.getRequests(ROUTE).length;
}

function advanceSeconds(seconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  focusManager.setFocused(undefined);
});

test.each([
  [59, 1],
  [61, 2],
  [121, 3],
])('after %i s on screen, the request count is %i', async (seconds, expectedCount) => {
  const getRequestCount = await renderTracking(true);

  await advanceSeconds(seconds);

  expect(getRequestCount()).toBe(expectedCount);
});

test('does not poll behind another screen', async () => {
  const getRequestCount = await renderTracking(false);

  await advanceSeconds(121);

  expect(getRequestCount()).toBe(0);
});

test('does not poll in the background', async () => {
  const getRequestCount = await renderTracking(true);

  await act(async () => focusManager.setFocused(false));
  await advanceSeconds(121);

  expect(getRequestCount()).toBe(1);
});

test('stops polling a shipment that is not in transit', async () => {
  const refusal = createErrorResponse(409, { code: 'tracking_unavailable' });
  const getRequestCount = await renderTracking(true, refusal);

  await advanceSeconds(121);

  expect(getRequestCount()).toBe(1);
});
