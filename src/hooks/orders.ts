import { skipToken, useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi, useServices } from '../context/ServicesContext';
import { t } from '../i18n';
import { hasErrorStatus } from '../services/api/apiError';
import {
  changeOrderEta,
  changeOrderStatus,
  deliverShipment,
  fetchOrder,
  fetchOrders,
  voidShipment,
  withdrawDocument,
} from '../services/api/orders';
import { invalidateResource } from '../services/query/invalidateResource';
import {
  findOrderSummary,
  orderKeys,
  refreshOrder,
  storeOrder,
} from '../services/query/orderCache';
import type {
  OrderDetail,
  OrderEtaChange,
  OrderFilters,
  OrderStatusChange,
  OrderSummary,
} from '../types/orders';
import { showSuccessToast } from '../utils/toast';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useCursorQuery, type CursorQueryResult } from './useCursorQuery';

export function useOrders(filters: OrderFilters = {}): CursorQueryResult<OrderSummary> {
  const api = useApi();
  return useCursorQuery({
    queryKey: orderKeys.list(filters),
    fetchPage: (cursor, signal) => fetchOrders(api, { ...filters, cursor }, signal),
    keepPreviousItems: true,
  });
}

/** Sends no request while `orderId` is undefined. */
export function useOrder(orderId: string | undefined): UseQueryResult<OrderDetail> {
  const api = useApi();
  return useQuery({
    queryKey: orderKeys.detail(orderId ?? ''),
    queryFn: orderId ? ({ signal }) => fetchOrder(api, orderId, signal) : skipToken,
  });
}

/** The order's row from a cached list, for display until the detail has loaded. */
export function useCachedOrderSummary(orderId: string): OrderSummary | undefined {
  const { queryClient } = useServices();
  return useMemo(() => findOrderSummary(queryClient, orderId), [queryClient, orderId]);
}

/** A 404 or 409 response to a write means that the cached order is out of date. */
function refreshAfterConflict(queryClient: QueryClient, error: Error): void {
  if (hasErrorStatus(error, 404, 409)) invalidateResource(queryClient, 'order');
}

function useOrderUpdate<Change>(
  mutationFn: (change: Change) => Promise<OrderDetail>,
): ApiMutation<OrderDetail, Change> {
  const { queryClient } = useServices();
  return useApiMutation({
    mutationFn,
    onSuccess: (order) => storeOrder(queryClient, order),
    onError: (error) => refreshAfterConflict(queryClient, error),
  });
}

export function useChangeOrderStatus(orderId: string): ApiMutation<OrderDetail, OrderStatusChange> {
  const api = useApi();
  return useOrderUpdate((change) => changeOrderStatus(api, orderId, change));
}

export function useChangeOrderEta(orderId: string): ApiMutation<OrderDetail, OrderEtaChange> {
  const api = useApi();
  return useOrderUpdate((change) => changeOrderEta(api, orderId, change));
}

/** For a write that does not return the order. It stays pending until the order is refetched. */
function useOrderAction(
  orderId: string,
  successMessage: string,
  mutationFn: () => Promise<void>,
): ApiMutation<void> {
  const { queryClient } = useServices();
  return useApiMutation({
    mutationFn,
    errorDisplay: 'toast',
    onError: (error) => refreshAfterConflict(queryClient, error),
    onSuccess() {
      // Shown here because the refetch can unmount the row that submitted the write.
      showSuccessToast(successMessage);
      return refreshOrder(queryClient, orderId);
    },
  });
}

export function useDeliverShipment(orderId: string, shipmentId: string): ApiMutation<void> {
  const api = useApi();
  return useOrderAction(orderId, t('orders.shipments.delivered'), () =>
    deliverShipment(api, shipmentId),
  );
}

export function useVoidShipment(orderId: string, shipmentId: string): ApiMutation<void> {
  const api = useApi();
  return useOrderAction(orderId, t('orders.shipments.voided'), () => voidShipment(api, shipmentId));
}

export function useWithdrawDocument(orderId: string, documentId: string): ApiMutation<void> {
  const api = useApi();
  return useOrderAction(orderId, t('orders.documents.withdrawn'), () =>
    withdrawDocument(api, orderId, documentId),
  );
}
