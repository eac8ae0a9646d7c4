import type { ReactElement } from 'react';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { QueryView } from '../../containers/QueryView';
import { StackHeader } from '../../containers/StackHeader';
import { useRefreshControl } from '../../containers/useRefreshControl';
import { useCurrentUser } from '../../hooks/me';
import { useCachedOrderSummary, useOrder } from '../../hooks/orders';
import { t } from '../../i18n';
import { hasErrorStatus } from '../../services/api/apiError';
import type { RootScreenProps } from '../../types/navigation';
import { OrderHero } from './detail/OrderHero';
import { OrderSections } from './detail/OrderSections';
import { ManagerActions } from './manage/ManagerActions';

export function OrderDetailScreen({
  navigation,
  route,
}: RootScreenProps<'OrderDetail'>): ReactElement {
  const { orderId } = route.params;
  const isManager = useCurrentUser().role === 'manager';
  const query = useOrder(orderId);
  const refreshControl = useRefreshControl(query);
  const cachedSummary = useCachedOrderSummary(orderId);
  const summary = hasErrorStatus(query.error, 403, 404) ? undefined : (query.data ?? cachedSummary);

  const customerActions = (
    <ActionBar>
      <Button
        variant="secondary"
        label={t('orders.detail.reportProblem')}
        onPress={() => navigation.navigate('NewInquiry', { type: 'cc', orderId })}
      />
      <Button
        variant="secondary"
        label={t('orders.detail.reorder')}
        onPress={() => navigation.navigate('OrderForm', { sourceOrderId: orderId })}
      />
    </ActionBar>
  );

  return (
    <Screen>
      <StackHeader
        title={summary?.number ?? t('orders.detail.title')}
        subtitle={isManager ? summary?.company.name : undefined}
      />
      {summary && !query.data && <OrderHero order={summary} isManager={isManager} />}
      <QueryView query={query} skeleton={summary ? 'rows' : 'detail'}>
        {(order) => (
          <>
            <OrderSections order={order} isManager={isManager} refreshControl={refreshControl} />
            {isManager ? <ManagerActions order={order} /> : customerActions}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
