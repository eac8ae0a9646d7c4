/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type TransportMode = 'truck' | 'ship';
