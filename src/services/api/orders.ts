import type { CursorPage, QueryParams } from '../../types/api';
import type {
  OrderDetail,
  OrderEtaChange,
  OrderStatusChange,
  OrderSummary,
} from '../../types/orders';
import type { ApiClient } from './client';

export async function fetchOrders(
  api: ApiClient,
  params: QueryParams<'/orders'>,
  signal?: AbortSignal,
): Promise<CursorPage<OrderSummary>> {
  return (await api.get<CursorPage<OrderSummary>>('/orders', { params, signal })).data;
}

export async function fetchOrder(
  api: ApiClient,
  orderId: string,
  signal?: AbortSignal,
): Promise<OrderDetail> {
  return (await api.get<OrderDetail>(`/orders/${encodeURIComponent(orderId)}`, { signal })).data;
}

export async function changeOrderStatus(
  api: ApiClient,
  orderId: string,
  change: OrderStatusChange,
): Promise<OrderDetail> {
  return (await api.post<OrderDetail>(`/orders/${orderId}/status`, change)).data;
}

export async function changeOrderEta(
  api: ApiClient,
  orderId: string,
  change: OrderEtaChange,
): Promise<OrderDetail> {
  return (await api.post<OrderDetail>(`/orders/${orderId}/eta`, change)).data;
}

export async function deliverShipment(api: ApiClient, shipmentId: string): Promise<void> {
  await api.post(`/shipments/${shipmentId}/delivery`);
}

export async function voidShipment(api: ApiClient, shipmentId: string): Promise<void> {
  await api.delete(`/shipments/${shipmentId}`);
}

export async function withdrawDocument(
  api: ApiClient,
  orderId: string,
  documentId: string,
): Promise<void> {
  await api.delete(`/orders/${orderId}/documents/${documentId}`);
}
