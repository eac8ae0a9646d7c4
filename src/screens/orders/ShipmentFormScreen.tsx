import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { QueryView } from '../../containers/QueryView';
import { StackHeader } from '../../containers/StackHeader';
import { useOrder } from '../../hooks/orders';
import { t } from '../../i18n';
import type { RootScreenProps } from '../../types/navigation';
import type { OrderDetail } from '../../types/orders';
import { ShipmentForm } from './shipmentForm/ShipmentForm';

export function ShipmentFormScreen({ route }: RootScreenProps<'ShipmentForm'>): ReactElement {
  const { orderId, shipmentId } = route.params;
  const query = useOrder(orderId);

  function renderForm(order: OrderDetail): ReactElement {
    const shipment = order.shipments.find(({ id }) => id === shipmentId);
    if (shipmentId && !shipment) {
      return (
        <EmptyState
          icon="close-circle-outline"
          tone="neutral"
          title={t('shipments.missingTitle')}
          hint={t('shipments.missingHint')}
        />
      );
    }
    return <ShipmentForm order={order} shipment={shipment} />;
  }

  return (
    <Screen>
      <StackHeader
        leftButton="close"
        title={t(shipmentId ? 'shipments.editTitle' : 'shipments.addTitle')}
        subtitle={query.data?.number}
      />
      <QueryView query={query} skeleton="cards">
        {renderForm}
      </QueryView>
    </Screen>
  );
}
