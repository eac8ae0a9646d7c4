import { HttpStatusCode } from 'axios';

import type { Schemas } from '../../types/api';
import type { Shipment } from '../../types/orders';
import type { ApiClient } from './client';

export type Tracking = Schemas['Tracking'];
export type ShipmentRequest = Schemas['NewShipmentRequest'] &
  Schemas['PatchedShipmentCorrectionRequest'];

export async function fetchTracking(
  api: ApiClient,
  shipmentId: string,
  signal?: AbortSignal,
): Promise<Tracking> {
  return (await api.get<Tracking>(`/shipments/${encodeURIComponent(shipmentId)}`, { signal })).data;
}

export async function correctShipment(
  api: ApiClient,
  shipmentId: string,
  { clientId, ...correction }: ShipmentRequest,
): Promise<Shipment> {
  return (await api.patch<Shipment>(`/shipments/${shipmentId}`, correction)).data;
}

export async function addShipment(
  api: ApiClient,
  orderId: string,
  request: ShipmentRequest,
): Promise<Shipment> {
  const { status, data } = await api.post<Shipment>(`/orders/${orderId}/shipments`, request);
  // A repeated `clientId` returns the first attempt's shipment, which lacks any later edits.
  return status === HttpStatusCode.Created ? data : correctShipment(api, data.id, request);
}
