import { fireEventAsync, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/apiStub';
import { renderScreen, setOnline } from '../../../test/support/render';
import type { Tracking } from '../../services/api/shipments';
import { LiveTrackingScreen } from './LiveTrackingScreen';

const SHIP_MARKER = 'Ship at 29.80° N, 126.20° E';

function createTracking(overrides: Partial<Tracking> = {}): Tracking {
  return {
    id: 'shipment-1',
    number: 'SO-1042-1',
    mode: 'ship',
    carrierRef: 'MSKU 704412-3',
    orderId: 'order-1',
    orderNumber: 'SO-1042',
    destination: { name: 'Busan plant', lat: 35.1, lng: 129.04 },
    eta: null,
    orderEta: null,
    lat: 29.8,
    lng: 126.2,
    positionAt: new Date().toISOString(),
    trail: [],
    ...overrides,
  };
}

function renderTracking(response: object = createTracking()) {
  return renderScreen(LiveTrackingScreen, {
    params: { shipmentId: 'shipment-1' },
    routes: { 'GET /shipments/shipment-1': response },
  });
}

test.each([SHIP_MARKER, 'Destination: Busan plant'])('marks "%s" on the map', async (label) => {
  await renderTracking();

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test.each<[string, Partial<Tracking>]>([
  ['647 km away in a straight line', {}],
  ['Location not yet available', { lat: null, lng: null, positionAt: null }],
  ['Position last updated 9 h ago', { positionAt: new Date(Date.now() - 34e6).toISOString() }],
  ['Delayed', { orderEta: '2020-01-01' }],
])('shows "%s"', async (text, overrides) => {
  await renderTracking(createTracking(overrides));

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('recenters the map', async () => {
  const { adapters } = await renderTracking();

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Recenter map' }));

  expect(adapters.recenterMap).toHaveBeenCalledTimes(1);
});

test('shows the coordinates as text when the map fails to load', async () => {
  await renderTracking();

  await fireEventAsync(await screen.findByTestId('tracking-map'), 'loadError');

  expect(screen.getByText(/29\.8000° N, 126\.2000° E/)).toBeOnTheScreen();
});

test('loads a failed map again on Retry', async () => {
  await renderTracking();
  await fireEventAsync(await screen.findByTestId('tracking-map'), 'loadError');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByLabelText(SHIP_MARKER)).toBeOnTheScreen();
});

test('keeps the last position while offline', async () => {
  await renderTracking();
  await screen.findByLabelText(SHIP_MARKER);

  await setOnline(false);

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText(SHIP_MARKER)).toBeOnTheScreen();
});

test('explains a 409 tracking_unavailable', async () => {
  await renderTracking(createErrorResponse(409, { code: 'tracking_unavailable' }));

  expect(await screen.findByText("This shipment isn't in transit")).toBeOnTheScreen();
});
