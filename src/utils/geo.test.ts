import {
  getDistanceKm,
  getFitCamera,
  projectCoordinates,
  unprojectPoint,
  unwrapLongitudes,
} from './geo';

const VIEWPORT = { width: 384, height: 640 };
const createEquatorRoute = (...longitudes: number[]) => longitudes.map((lng) => ({ lat: 0, lng }));

describe('getDistanceKm', () => {
  test.each([
    ['the same point', { lat: 35, lng: 129 }, { lat: 35, lng: 129 }, 0],
    ['London to Paris', { lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }, 344],
    ['the antimeridian', { lat: 0, lng: 179 }, { lat: 0, lng: -179 }, 222],
    ['antipodes', { lat: 10, lng: 20 }, { lat: -10, lng: -160 }, 20015],
  ])('measures %s', (_name, from, to, expectedKm) => {
    expect(getDistanceKm(from, to)).toBeCloseTo(expectedKm, 0);
  });
});

describe('unwrapLongitudes', () => {
  test.each([
    [
      [179, -179],
      [179, 181],
    ],
    [
      [-179, 179],
      [-179, -181],
    ],
    [
      [170, -170, 175],
      [170, 190, 175],
    ],
    [
      [-10, 10],
      [-10, 10],
    ],
  ])('converts %j to %j', (longitudes, expected) => {
    expect(unwrapLongitudes(createEquatorRoute(...longitudes))).toEqual(
      createEquatorRoute(...expected),
    );
  });
});

test('unprojectPoint inverts projectCoordinates', () => {
  expect(unprojectPoint(projectCoordinates({ lat: -33.9, lng: 151.2 }))).toEqual({
    lat: expect.closeTo(-33.9),
    lng: expect.closeTo(151.2),
  });
});

describe('getFitCamera', () => {
  test('fits the route inside the padding', () => {
    // 90° is a quarter of the world, which is 1024 wide at zoom 2.
    expect(getFitCamera(createEquatorRoute(0, 90), VIEWPORT).zoom).toBeCloseTo(2);
  });

  test('centers a route across the antimeridian on the Pacific', () => {
    expect(getFitCamera(createEquatorRoute(178, -176), VIEWPORT).center.lng).toBeCloseTo(-179);
  });

  test('limits the zoom for a single position', () => {
    expect(getFitCamera(createEquatorRoute(5), VIEWPORT).zoom).toBe(9);
  });

  test('shows the world for an empty route', () => {
    expect(getFitCamera([], VIEWPORT)).toEqual({ center: { lat: 0, lng: 0 }, zoom: 1 });
  });
});
