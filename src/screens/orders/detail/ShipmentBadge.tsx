import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../../components/IconBadge';
import { VehicleIcon } from '../../../components/VehicleIcon';
import { colors, radii } from '../../../constants/theme';
import type { Shipment } from '../../../types/orders';

export function ShipmentBadge({ shipment }: { shipment: Shipment }): ReactElement {
  if (shipment.deliveredAt) return <IconBadge icon="checkmark" tone="green" />;
  return (
    <View style={styles.badge}>
      <VehicleIcon mode={shipment.mode} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
});
