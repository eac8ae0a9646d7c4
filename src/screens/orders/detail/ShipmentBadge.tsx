import type { ReactElement } from 'react';

import { IconBadge } from '../../../components/IconBadge';
import { VehicleBadge } from '../../../components/VehicleBadge';
import type { Shipment } from '../../../types/orders';

export function ShipmentBadge({ shipment }: { shipment: Shipment }): ReactElement {
  if (shipment.deliveredAt) return <IconBadge icon="checkmark" tone="green" />;
  return <VehicleBadge mode={shipment.mode} />;
}
