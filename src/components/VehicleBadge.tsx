import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../constants/theme';
import type { TransportMode } from '../types/geo';
import { VehicleIcon } from './VehicleIcon';

export function VehicleBadge({ mode }: { mode: TransportMode }): ReactElement {
  return (
    <View style={styles.badge}>
      <VehicleIcon mode={mode} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { padding: 10, borderRadius: radii.pill, backgroundColor: colors.accentTint },
});
