import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../constants/theme';
import type { TransportMode } from '../types/geo';
import { Icon } from './Icon';
import { VehicleIcon } from './VehicleIcon';

/** `anchor` is the point of the marker that lies on its coordinates, as fractions of `size`. */
export const VEHICLE_MARKER_LAYOUT = { size: 56, anchor: { x: 0.5, y: 0.5 } } as const;
export const DESTINATION_MARKER_LAYOUT = { size: 32, anchor: { x: 0.5, y: 0.94 } } as const;
export const TRAIL_WIDTH = 4;

export function VehicleMarker({ mode }: { mode: TransportMode }): ReactElement {
  return (
    <View style={styles.vehicle}>
      <View style={styles.halo} />
      <View style={styles.disc}>
        <VehicleIcon mode={mode} size={19} color="onAccent" />
      </View>
    </View>
  );
}

export function DestinationMarker(): ReactElement {
  return <Icon name="location" size={DESTINATION_MARKER_LAYOUT.size} />;
}

const styles = StyleSheet.create({
  vehicle: {
    width: VEHICLE_MARKER_LAYOUT.size,
    height: VEHICLE_MARKER_LAYOUT.size,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    opacity: 0.18,
  },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
});
