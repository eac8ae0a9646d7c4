import type { Ref } from 'react';

import type { Coordinates, TransportMode } from '../types/geo';

export interface TrackingMapHandle {
  /** Fits the trail and both markers, and resumes following new positions. */
  recenter(): void;
}

export interface MapMarker {
  coordinates: Coordinates;
  accessibilityLabel: string;
}

/** The map fills its parent, and fits its content until the user pans or zooms. */
export interface TrackingMapProps {
  ref?: Ref<TrackingMapHandle>;
  transportMode: TransportMode;
  vehicle: MapMarker | null;
  destination: MapMarker | null;
  /** Oldest position first. */
  trail: readonly Coordinates[];
  onLoadError: () => void;
}
