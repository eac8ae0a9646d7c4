import { HttpStatusCode } from 'axios';

import type { Schemas } from '../../types/api';
import type { OrderDetail } from '../../types/orders';
import type { ApiClient } from './client';

export type NewOrder = Required<Schemas['NewOrderRequest']>;

export interface OrderPlacement {
  order: OrderDetail;
  /** `repeated`: an earlier attempt had stored the order. `outdated`: with other values, too. */
  outcome: 'created' | 'repeated' | 'outdated';
}

function serializeValues(order: NewOrder | OrderDetail): string {
  const lines = order.lines.map(({ productId, quantity, unit }) => [productId, quantity, unit]);
  return JSON.stringify([order.poNumber, order.shipTo, order.requestedDate, lines]);
}

export async function placeOrder(api: ApiClient, request: NewOrder): Promise<OrderPlacement> {
  const { status, data: order } = await api.post<OrderDetail>('/orders', request);
  if (status === HttpStatusCode.Created) return { order, outcome: 'created' };
  const hasSameValues = serializeValues(order) === serializeValues(request);
  return { order, outcome: hasSameValues ? 'repeated' : 'outdated' };
}
