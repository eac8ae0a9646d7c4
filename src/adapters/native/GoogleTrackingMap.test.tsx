import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { VehicleMarker } from '../../components/MapMarkers';
import type { TrackingMapHandle, TrackingMapProps } from '../trackingMap';
import { GoogleTrackingMap } from './GoogleTrackingMap';

const mockAnimateCamera = jest.fn();
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    Marker: 'Marker',
    Polyline: (props: object) => createElement('Polyline', { ...props, testID: 'trail' }),
    default: function MapView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
      return createElement('MapView', { ...props, testID: 'map' });
    },
  };
});

const createMarker = (accessibilityLabel: string, lat: number, lng: number) => ({
  accessibilityLabel,
  coordinates: { lat, lng },
});

const onLoadError = jest.fn();
const PROPS: TrackingMapProps = {
  transportMode: 'ship',
  trail: [
    { lat: -10, lng: 120 },
    { lat: 0, lng: 124 },
  ],
  vehicle: createMarker('Ship', 0, 124),
  destination: createMarker('Plant', 10, 130),
  onLoadError,
};
const MOVED_VEHICLE = createMarker('Ship', 0, 140);
const PACIFIC_PROPS = {
  trail: [
    { lat: 0, lng: 179 },
    { lat: 0, lng: -179 },
  ],
  vehicle: createMarker('Ship', 0, -179),
  destination: null,
};

const getMap = () => screen.getByTestId('map');
const startMove = (isGesture: boolean) =>
  fireEvent(getMap(), 'regionChangeStart', {}, { isGesture });

function renderMap(overrides: Partial<TrackingMapProps> = {}) {
  render(<GoogleTrackingMap {...PROPS} {...overrides} />);
  fireEvent(screen.getByTestId('tracking-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 540 } },
  });
  fireEvent(getMap(), 'mapReady');
  jest.clearAllMocks();
}

beforeEach(() => jest.useFakeTimers());

test('uses Google Maps without the location of the user', () => {
  renderMap();

  expect(getMap().props).toMatchObject({ provider: 'google', showsUserLocation: false });
});

describe('markers', () => {
  test.each([
    ['Ship', { latitude: 0, longitude: 124 }],
    ['Plant', { latitude: 10, longitude: 130 }],
  ])('places the %s marker', (label, expectedCoordinate) => {
    renderMap();

    expect(screen.getByLabelText(label)).toHaveProp('coordinate', expectedCoordinate);
  });

  test.each(['truck', 'ship'] as const)('draws the vehicle as a %s', (transportMode) => {
    renderMap({ transportMode });

    expect(screen.UNSAFE_getByType(VehicleMarker).props.mode).toBe(transportMode);
  });

  test('omits a destination without coordinates', () => {
    renderMap({ destination: null });

    expect(screen.queryByLabelText('Plant')).toBeNull();
  });
});

describe('trail', () => {
  test('takes the short way across the antimeridian', () => {
    renderMap(PACIFIC_PROPS);

    expect(screen.getByTestId('trail').props).toMatchObject({
      geodesic: true,
      coordinates: [
        { latitude: 0, longitude: 179 },
        { latitude: 0, longitude: -179 },
      ],
    });
  });

  test('is omitted for a single position', () => {
    renderMap({ trail: [{ lat: 0, lng: 124 }] });

    expect(screen.queryByTestId('trail')).toBeNull();
  });
});

describe('region', () => {
  test('is centered on the trail and the destination', () => {
    renderMap();

    expect(getMap().props.initialCamera.center).toEqual({
      latitude: expect.closeTo(0),
      longitude: expect.closeTo(125),
    });
  });

  test('is a close view of the Pacific for a trail from 179 to -179', () => {
    renderMap(PACIFIC_PROPS);

    expect(getMap().props.initialCamera).toMatchObject({
      center: { longitude: expect.closeTo(-180) },
      zoom: expect.closeTo(7.5, 1),
    });
  });

  test.each([
    ['follows a new position after an animation', false, 1],
    ['ignores a new position after the user pans', true, 0],
  ])('%s', (_name, isGesture, expectedMoveCount) => {
    renderMap();
    startMove(isGesture);

    screen.rerender(<GoogleTrackingMap {...PROPS} vehicle={MOVED_VEHICLE} />);

    expect(mockAnimateCamera).toHaveBeenCalledTimes(expectedMoveCount);
  });

  test('is restored by recenter', () => {
    const ref = createRef<TrackingMapHandle>();
    renderMap({ ref });
    startMove(true);

    act(() => ref.current?.recenter());

    expect(mockAnimateCamera).toHaveBeenCalledWith(getMap().props.initialCamera);
  });
});

describe('onLoadError', () => {
  test('is called when no tiles load within 15 s', () => {
    renderMap();

    act(() => jest.advanceTimersByTime(15_000));

    expect(onLoadError).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['the tiles load', () => fireEvent(getMap(), 'mapLoaded')],
    ['the user pans', () => startMove(true)],
    ['the map unmounts', () => screen.unmount()],
  ])('is not called when %s before the timeout', (_name, emitEvent) => {
    renderMap();
    act(() => jest.advanceTimersByTime(10_000));

    emitEvent();
    act(() => jest.advanceTimersByTime(10_000));

    expect(onLoadError).not.toHaveBeenCalled();
  });
});
