import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { CursorPage } from '../../types/api';
import type { OrderDetail, OrderFilters, OrderSummary } from '../../types/orders';
import { invalidateResource } from './invalidateResource';

export const orderKeys = {
  lists: ['orders', 'list'] as const,
  list: (filters: OrderFilters) => ['orders', 'list', filters] as const,
  detail: (orderId: string) => ['orders', 'detail', orderId] as const,
};

/** Stores the response of a write, and refreshes the other queries that show the order. */
export function storeOrder(queryClient: QueryClient, order: OrderDetail): void {
  queryClient.setQueryData(orderKeys.detail(order.id), order);
  invalidateResource(queryClient, 'order');
}

/** For a write that does not return the order. Resolves once its detail has been refetched. */
export function refreshOrder(queryClient: QueryClient, orderId: string): Promise<void> {
  invalidateResource(queryClient, 'order');
  const queryKey = orderKeys.detail(orderId);
  return queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
}

/** Returns the order's row from the most recently fetched list that contains it. */
export function findOrderSummary(
  queryClient: QueryClient,
  orderId: string,
): OrderSummary | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: orderKeys.lists })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(({ queryKey }) =>
      queryClient.getQueryData<InfiniteData<CursorPage<OrderSummary>>>(queryKey),
    )
    .flatMap((list) => list?.pages ?? [])
    .flatMap((page) => page.results)
    .find((order) => order.id === orderId);
}
