import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { QueryView } from '../../containers/QueryView';
import { StackHeader } from '../../containers/StackHeader';
import { useRefreshControl } from '../../containers/useRefreshControl';
import { useCurrentUser } from '../../hooks/me';
import { useCachedOrderSummary, useOrder } from '../../hooks/orders';
import { t } from '../../i18n';
import { hasErrorStatus } from '../../services/api/apiError';
import type { RootScreenProps } from '../../types/navigation';
import { CustomerActions } from './detail/CustomerActions';
import { OrderHero } from './detail/OrderHero';
import { OrderSections } from './detail/OrderSections';
import { ManagerActions } from './manage/ManagerActions';

export function OrderDetailScreen({ route }: RootScreenProps<'OrderDetail'>): ReactElement {
  const { orderId } = route.params;
  const isManager = useCurrentUser().role === 'manager';
  const query = useOrder(orderId);
  const refreshControl = useRefreshControl(query);
  const cachedSummary = useCachedOrderSummary(orderId);
  const summary = hasErrorStatus(query.error, 403, 404) ? undefined : (query.data ?? cachedSummary);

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
            {isManager && <ManagerActions order={order} />}
          </>
        )}
      </QueryView>
      {summary && !isManager && <CustomerActions orderId={orderId} />}
    </Screen>
  );
}
