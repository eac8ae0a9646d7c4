import { geoMercator, geoPath, type GeoProjection } from 'd3-geo';
import { feature } from 'topojson-client';
import countriesJson from 'world-atlas/countries-50m.json';

import type { Coordinates, MapCamera, Point, Size } from '../../src/types/geo';
import { getWorldSize, projectCoordinates, unprojectPoint } from '../../src/utils/geo';

const topology = countriesJson as unknown as Parameters<typeof feature>[0];

export interface MapProjection {
  getLandPath(): string;
  getLinePath(route: readonly Coordinates[]): string;
  getPoint(coordinates: Coordinates): Point;
}

function createMercator({ center, zoom }: MapCamera, { width, height }: Size): GeoProjection {
  // The rotation moves the map's seam to the far side of the globe, away from any trail in view.
  return geoMercator()
    .rotate([-center.lng, 0])
    .center([0, center.lat])
    .scale(getWorldSize(zoom) / (2 * Math.PI))
    .translate([width / 2, height / 2])
    .clipExtent([
      [-1, -1],
      [width + 1, height + 1],
    ]);
}

export function createMapProjection(camera: MapCamera, viewport: Size): MapProjection {
  const mercator = createMercator(camera, viewport);
  const buildPath = geoPath(mercator);
  return {
    getLandPath: () => buildPath(feature(topology, 'countries')) ?? '',
    getLinePath: (route) =>
      buildPath({ type: 'LineString', coordinates: route.map(({ lat, lng }) => [lng, lat]) }) ?? '',
    getPoint({ lat, lng }) {
      const [x, y] = mercator([lng, lat]) ?? [0, 0];
      return { x, y };
    },
  };
}

/** Returns the camera after the user drags the map by `offset` pixels. */
export function panCamera({ center, zoom }: MapCamera, offset: Point): MapCamera {
  const { x, y } = projectCoordinates(center);
  const worldSize = getWorldSize(zoom);
  return {
    zoom,
    center: unprojectPoint({ x: x - offset.x / worldSize, y: y - offset.y / worldSize }),
  };
}
