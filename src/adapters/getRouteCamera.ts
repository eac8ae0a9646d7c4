import type { MapCamera, Size } from '../types/geo';
import { getFitCamera } from '../utils/geo';
import type { TrackingMapProps } from './trackingMap';

/** Returns the camera that shows a tracking map's trail and both of its markers. */
export function getRouteCamera(
  { trail, vehicle, destination }: TrackingMapProps,
  viewport: Size,
): MapCamera {
  const markerPositions = [vehicle, destination].flatMap((marker) => marker?.coordinates ?? []);
  return getFitCamera([...trail, ...markerPositions], viewport);
}
