import { useState, type ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { QueryView } from '../../containers/QueryView';
import { StackHeader } from '../../containers/StackHeader';
import { useOrder } from '../../hooks/orders';
import { t } from '../../i18n';
import type { OrderPlacement } from '../../services/api/orderPlacement';
import type { RootScreenProps } from '../../types/navigation';
import { OrderConfirmation } from './orderForm/OrderConfirmation';
import { OrderForm } from './orderForm/OrderForm';

export function OrderFormScreen({ navigation, route }: RootScreenProps<'OrderForm'>): ReactElement {
  const sourceOrderId = route.params?.sourceOrderId;
  const sourceQuery = useOrder(sourceOrderId);
  const [placement, setPlacement] = useState<OrderPlacement>();

  function renderContent(): ReactElement {
    if (placement) {
      const viewOrder = (): void =>
        navigation.replace('OrderDetail', { orderId: placement.order.id });
      return <OrderConfirmation placement={placement} onViewOrder={viewOrder} />;
    }
    if (!sourceOrderId) return <OrderForm onPlaced={setPlacement} />;
    return (
      <QueryView query={sourceQuery} skeleton="cards">
        {(sourceOrder) => <OrderForm sourceOrder={sourceOrder} onPlaced={setPlacement} />}
      </QueryView>
    );
  }

  return (
    <Screen>
      <StackHeader
        leftButton="close"
        title={t(sourceOrderId ? 'orderForm.reorderTitle' : 'orderForm.newTitle')}
        subtitle={sourceQuery.data && t('orderForm.basedOn', { number: sourceQuery.data.number })}
      />
      {renderContent()}
    </Screen>
  );
}
