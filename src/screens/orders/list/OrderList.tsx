import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import type { FlatList } from 'react-native';

import { QueryList } from '../../../containers/QueryList';
import { useOrders } from '../../../hooks/orders';
import { useSearchQuery } from '../../../hooks/useSearchQuery';
import { t } from '../../../i18n';
import type { OrderSummary } from '../../../types/orders';
import { formatMonthYear } from '../../../utils/dates';
import {
  createListFilters,
  toOrderFilters,
  type ListFilters,
  type StatusFilter,
} from './listFilters';
import { OrderRow } from './OrderRow';
import { OrderToolbar } from './OrderToolbar';

interface OrderListProps {
  initialStatus?: StatusFilter;
  isManager: boolean;
}

export function OrderList({ initialStatus, isManager }: OrderListProps): ReactElement {
  const navigation = useNavigation();
  const listRef = useRef<FlatList<OrderSummary>>(null);
  const [filters, setFilters] = useState(() => createListFilters(initialStatus));
  const searchText = useSearchQuery(filters.searchText) ?? '';
  const orderFilters = toOrderFilters({ ...filters, searchText });
  const query = useOrders(orderFilters);

  const openOrder = useCallback(
    (orderId: string) => navigation.navigate('OrderDetail', { orderId }),
    [navigation],
  );

  function changeFilters(changes: Partial<ListFilters>): void {
    setFilters((current) => ({ ...current, ...changes }));
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const newOrderAction = {
    label: t('orders.list.newOrder'),
    onPress: () => navigation.navigate('OrderForm'),
  };
  const noMatch = {
    title: t('orders.list.noMatchTitle'),
    hint: t('orders.list.noMatchHint'),
    onClear: () => setFilters(createListFilters()),
  };

  return (
    <>
      <OrderToolbar filters={filters} isManager={isManager} onChange={changeFilters} />
      <QueryList
        ref={listRef}
        query={query}
        getKey={(order) => order.id}
        getSectionTitle={(order) => formatMonthYear(order.orderDate)}
        renderItem={(order) => (
          <OrderRow order={order} showsCompany={isManager} onOpen={openOrder} />
        )}
        empty={{
          icon: 'cube-outline',
          title: t('orders.list.emptyTitle'),
          hint: t(isManager ? 'orders.list.managerEmptyHint' : 'orders.list.emptyHint'),
          action: isManager ? undefined : newOrderAction,
        }}
        noMatch={Object.values(orderFilters).some(Boolean) ? noMatch : undefined}
      />
    </>
  );
}
