import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { colors } from '../../../constants/theme';
import { confirmAndSubmit } from '../../../containers/confirmAndSubmit';
import { useDeliverShipment, useVoidShipment } from '../../../hooks/orders';
import { t } from '../../../i18n';
import type { Shipment } from '../../../types/orders';
import { getShipmentName } from '../../../utils/orders';

export function ShipmentMenu({ shipment }: { shipment: Shipment }): ReactElement {
  const { id: shipmentId, orderId } = shipment;
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const delivery = useDeliverShipment(orderId, shipmentId);
  const voiding = useVoidShipment(orderId, shipmentId);
  const name = getShipmentName(shipment);
  const closeMenu = (): void => setIsVisible(false);
  const spinner = <ActivityIndicator aria-hidden color={colors.accent} />;

  function openCorrectionForm(): void {
    closeMenu();
    navigation.navigate('ShipmentForm', { orderId, shipmentId });
  }

  const deliveryDialog = {
    title: t('orders.shipments.deliverTitle'),
    message: t('orders.shipments.deliverMessage'),
    confirmLabel: t('orders.shipments.deliver'),
  };
  const voidDialog = {
    title: t('orders.shipments.voidTitle'),
    message: t('orders.shipments.voidMessage'),
    confirmLabel: t('orders.shipments.void'),
    isDestructive: true,
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        iconSize={20}
        accessibilityLabel={t('orders.shipments.manage', { name })}
        onPress={() => setIsVisible(true)}
      />
      <Sheet isVisible={isVisible} title={name} layout="rows" onClose={closeMenu}>
        <ListRow
          icon="create-outline"
          title={t('orders.shipments.correct')}
          onPress={openCorrectionForm}
        />
        {!shipment.deliveredAt && (
          <ListRow
            icon="checkmark-circle-outline"
            title={t('orders.shipments.deliver')}
            hasChevron={false}
            right={delivery.isPending && spinner}
            onPress={() => confirmAndSubmit(delivery, deliveryDialog, closeMenu)}
          />
        )}
        <ListRow
          icon="trash-outline"
          title={t('orders.shipments.void')}
          isDestructive
          hasChevron={false}
          right={voiding.isPending && spinner}
          onPress={() => confirmAndSubmit(voiding, voidDialog, closeMenu)}
        />
      </Sheet>
    </>
  );
}
