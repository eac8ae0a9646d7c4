import type { Coordinates } from '../../types/geo';

export function getCoordinates({
  lat,
  lng,
}: Record<keyof Coordinates, number | null>): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}
