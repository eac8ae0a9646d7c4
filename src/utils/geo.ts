import type { Coordinates, MapCamera, Point, Size } from '../types/geo';

const EARTH_RADIUS_KM = 6371;
const MAX_MERCATOR_LATITUDE = 85.0511;
const WORLD_SIZE_AT_ZOOM_0 = 256;
const FIT_PADDING = 64;
const MAX_FIT_ZOOM = 9;

const convertToRadians = (degrees: number): number => (degrees * Math.PI) / 180;
const clampValue = (value: number, min: number, max: number): number =>
  Math.min(Math.max(value, min), max);

/** Returns the equivalent of `lng` in -180..180. */
function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

/** Returns the great-circle distance. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Shifts longitudes by whole turns so that each step takes the short way: 179, -179 gives 179, 181. */
export function unwrapLongitudes(route: readonly Coordinates[]): Coordinates[] {
  let previousLng = route[0]?.lng ?? 0;
  return route.map(({ lat, lng }) => {
    previousLng += wrapLongitude(lng - previousLng);
    return { lat, lng: previousLng };
  });
}

/** Returns the world's width in density-independent pixels, as Google Maps defines `zoom`. */
export function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

/** Projects onto a Web Mercator world of side 1 whose origin is at the top left. */
export function projectCoordinates({ lat, lng }: Coordinates): Point {
  const latitude = convertToRadians(clampValue(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE));
  return { x: 0.5 + lng / 360, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  const latitude = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: (latitude * 180) / Math.PI, lng: wrapLongitude((x - 0.5) * 360) };
}

function getFitZoom(extent: number, viewportLength: number): number {
  const availableLength = Math.max(viewportLength - 2 * FIT_PADDING, viewportLength / 2, 1);
  return Math.log2(availableLength / (extent * WORLD_SIZE_AT_ZOOM_0));
}

/** Returns the camera that shows all of `route`, or the world when `route` is empty. */
export function getFitCamera(route: readonly Coordinates[], viewport: Size): MapCamera {
  if (route.length === 0) return { center: { lat: 0, lng: 0 }, zoom: 1 };

  const points = unwrapLongitudes(route).map(projectCoordinates);
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const zoom = Math.min(
    getFitZoom(right - left, viewport.width),
    getFitZoom(bottom - top, viewport.height),
  );
  return {
    center: unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }),
    zoom: clampValue(zoom, 0, MAX_FIT_ZOOM),
  };
}
