import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import type { Shipment } from '../../../types/orders';
import { joinDetails } from '../../../utils/format';
import { getShipmentName } from '../../../utils/orders';
import { describeShipmentArrival } from '../arrival';
import { ShipmentMenu } from '../manage/ShipmentMenu';
import { ShipmentBadge } from './ShipmentBadge';

interface ShipmentRowProps {
  shipment: Shipment;
  isManager: boolean;
}

export function ShipmentRow({ shipment, isManager }: ShipmentRowProps): ReactElement {
  const navigation = useNavigation();
  const name = getShipmentName(shipment);
  const arrival = describeShipmentArrival(shipment);

  return (
    <ListRow
      left={<ShipmentBadge shipment={shipment} />}
      title={name}
      subtitle={joinDetails(t(`orders.shipments.mode.${shipment.mode}`), shipment.destination.name)}
      control={
        <>
          {shipment.isTrackable && (
            <Button
              variant="text"
              label={t('orders.detail.track')}
              accessibilityLabel={t('orders.detail.trackShipment', { name })}
              onPress={() => navigation.navigate('LiveTracking', { shipmentId: shipment.id })}
            />
          )}
          {isManager && <ShipmentMenu shipment={shipment} />}
        </>
      }
    >
      <Text variant="captionStrong" tone={arrival.tone}>
        {arrival.text}
      </Text>
    </ListRow>
  );
}
