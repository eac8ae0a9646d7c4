import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getRouteCamera } from '../../src/adapters/getRouteCamera';
import type { TrackingMapProps } from '../../src/adapters/trackingMap';
import {
  DESTINATION_MARKER_LAYOUT,
  DestinationMarker,
  TRAIL_WIDTH,
  VEHICLE_MARKER_LAYOUT,
  VehicleMarker,
} from '../../src/components/MapMarkers';
import { MeasuredView } from '../../src/components/MeasuredView';
import { colors } from '../../src/constants/theme';
import type { MapCamera, Point, Size } from '../../src/types/geo';
import { createMapProjection, panCamera } from './mapProjection';

/** A test sets this `localStorage` key to `failed`. A phone has no `localStorage`. */
const LOAD_RESULT_KEY = 'standIn.mapLoad';
const MAP_COLORS = { water: '#CFE3F7', land: '#F4F2EC', outline: '#D5D9DC' };

function getMarkerStyle(
  { x, y }: Point,
  { size, anchor }: { size: number; anchor: Point },
): ViewStyle {
  return { position: 'absolute', left: x - size * anchor.x, top: y - size * anchor.y };
}

function SvgMap({ ref, viewport, ...props }: TrackingMapProps & { viewport: Size }): ReactElement {
  const { transportMode, vehicle, destination, trail, onLoadError } = props;
  const [pannedCamera, setPannedCamera] = useState<MapCamera | null>(null);
  const camera = pannedCamera ?? getRouteCamera(props, viewport);
  const dragStart = useRef({ camera, pageX: 0, pageY: 0 });
  const projection = createMapProjection(camera, viewport);

  useImperativeHandle(ref, () => ({ recenter: () => setPannedCamera(null) }), []);

  useEffect(() => {
    if (globalThis.localStorage?.getItem(LOAD_RESULT_KEY) === 'failed') onLoadError();
  }, [onLoadError]);

  function startDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    dragStart.current = { camera, pageX, pageY };
  }

  function continueDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const start = dragStart.current;
    setPannedCamera(panCamera(start.camera, { x: pageX - start.pageX, y: pageY - start.pageY }));
  }

  return (
    <View
      style={styles.map}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
    >
      <Svg aria-hidden width={viewport.width} height={viewport.height}>
        <Path d={projection.getLandPath()} fill={MAP_COLORS.land} stroke={MAP_COLORS.outline} />
        <Path
          testID="map-trail"
          d={projection.getLinePath(trail)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={TRAIL_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {destination && (
        <View
          accessible
          role="img"
          aria-label={destination.accessibilityLabel}
          style={getMarkerStyle(
            projection.getPoint(destination.coordinates),
            DESTINATION_MARKER_LAYOUT,
          )}
        >
          <DestinationMarker />
        </View>
      )}
      {vehicle && (
        <View
          accessible
          role="img"
          aria-label={vehicle.accessibilityLabel}
          style={getMarkerStyle(projection.getPoint(vehicle.coordinates), VEHICLE_MARKER_LAYOUT)}
        >
          <VehicleMarker mode={transportMode} />
        </View>
      )}
    </View>
  );
}

/** Draws land outlines in place of Google Maps, which needs an API key. */
export function SvgTrackingMap(props: TrackingMapProps): ReactElement {
  return (
    <MeasuredView testID="tracking-map">
      {(viewport) => <SvgMap {...props} viewport={viewport} />}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, backgroundColor: MAP_COLORS.water, userSelect: 'none' },
});
