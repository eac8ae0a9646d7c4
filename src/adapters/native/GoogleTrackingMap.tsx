import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import type { Camera, Details, LatLng, Region } from 'react-native-maps';
import { useDebouncedCallback } from 'use-debounce';

import {
  DESTINATION_MARKER_LAYOUT,
  DestinationMarker,
  TRAIL_WIDTH,
  VEHICLE_MARKER_LAYOUT,
  VehicleMarker,
} from '../../components/MapMarkers';
import { MeasuredView } from '../../components/MeasuredView';
import { colors, radii } from '../../constants/theme';
import type { Coordinates, Size } from '../../types/geo';
import { getRouteCamera } from '../getRouteCamera';
import type { TrackingMapProps } from '../trackingMap';

// Keeps Google's logo, which must stay visible, above the card that overlaps the map.
const MAP_PADDING = { top: 0, right: 0, bottom: radii.sheet, left: 0 };
// The SDK has no failure event: a rejected key or a missing network only leaves the tiles blank.
const LOAD_TIMEOUT_MS = 15_000;

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

// A camera, unlike a region, needs no bounds past ±180° to center on the antimeridian.
function useFitCamera(props: TrackingMapProps, viewport: Size): Camera {
  const { center, zoom } = getRouteCamera(props, viewport);
  const { lat, lng } = center;
  return useMemo(
    () => ({ center: convertToLatLng({ lat, lng }), zoom, heading: 0, pitch: 0 }),
    [lat, lng, zoom],
  );
}

function GoogleMap({
  ref,
  viewport,
  ...props
}: TrackingMapProps & { viewport: Size }): ReactElement {
  const { transportMode, vehicle, destination, trail, onLoadError } = props;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const camera = useFitCamera(props, viewport);
  const scheduleLoadError = useDebouncedCallback(onLoadError, LOAD_TIMEOUT_MS);

  useImperativeHandle(ref, () => ({ recenter: () => setIsFollowing(true) }), []);

  useEffect(() => {
    if (isReady && isFollowing) mapRef.current?.animateCamera(camera);
  }, [camera, isFollowing, isReady]);

  useEffect(() => {
    scheduleLoadError();
    return scheduleLoadError.cancel;
  }, [scheduleLoadError]);

  function handleRegionChangeStart(_region: Region, { isGesture }: Details): void {
    if (!isGesture) return;
    setIsFollowing(false);
    // The SDK withholds `onMapLoaded` while the user moves the map.
    if (scheduleLoadError.isPending()) scheduleLoadError();
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={camera}
      mapPadding={MAP_PADDING}
      showsUserLocation={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={scheduleLoadError.cancel}
      onRegionChangeStart={handleRegionChangeStart}
    >
      {trail.length > 1 && (
        // Geodesic segments take the short way across the antimeridian.
        <Polyline
          geodesic
          coordinates={trail.map(convertToLatLng)}
          strokeColor={colors.accent}
          strokeWidth={TRAIL_WIDTH}
        />
      )}
      {destination && (
        <Marker
          coordinate={convertToLatLng(destination.coordinates)}
          anchor={DESTINATION_MARKER_LAYOUT.anchor}
          accessibilityLabel={destination.accessibilityLabel}
        >
          <DestinationMarker />
        </Marker>
      )}
      {vehicle && (
        <Marker
          coordinate={convertToLatLng(vehicle.coordinates)}
          anchor={VEHICLE_MARKER_LAYOUT.anchor}
          accessibilityLabel={vehicle.accessibilityLabel}
          zIndex={1}
        >
          <VehicleMarker mode={transportMode} />
        </Marker>
      )}
    </MapView>
  );
}

export function GoogleTrackingMap(props: TrackingMapProps): ReactElement {
  return (
    <MeasuredView testID="tracking-map">
      {(viewport) => <GoogleMap {...props} viewport={viewport} />}
    </MeasuredView>
  );
}
