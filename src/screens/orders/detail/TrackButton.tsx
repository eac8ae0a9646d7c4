import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { t } from '../../../i18n';
import type { Shipment } from '../../../types/orders';
import { getShipmentName } from '../../../utils/orders';
import { describeShipmentArrival } from '../arrival';
import { ShipmentBadge } from './ShipmentBadge';

interface TrackButtonProps {
  shipments: Shipment[];
  variant: 'primary' | 'secondary';
}

/** Opens the only trackable shipment, or asks which one. Renders nothing when there is none. */
export function TrackButton({ shipments, variant }: TrackButtonProps): ReactElement | null {
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const trackableShipments = shipments.filter((shipment) => shipment.isTrackable);
  const [firstShipment, secondShipment] = trackableShipments;
  if (!firstShipment) return null;

  function openTracking(shipment: Shipment): void {
    setIsSheetVisible(false);
    navigation.navigate('LiveTracking', { shipmentId: shipment.id });
  }

  return (
    <>
      <Button
        variant={variant}
        icon="navigate"
        label={t('orders.detail.track')}
        onPress={() => (secondShipment ? setIsSheetVisible(true) : openTracking(firstShipment))}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('orders.detail.chooseShipment')}
        layout="rows"
        onClose={() => setIsSheetVisible(false)}
      >
        {trackableShipments.map((shipment) => (
          <ListRow
            key={shipment.id}
            left={<ShipmentBadge shipment={shipment} />}
            title={getShipmentName(shipment)}
            subtitle={describeShipmentArrival(shipment).text}
            onPress={() => openTracking(shipment)}
          />
        ))}
      </Sheet>
    </>
  );
}
