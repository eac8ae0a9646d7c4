import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi, useServices } from '../context/ServicesContext';
import { hasErrorCode } from '../services/api/apiError';
import {
  addShipment,
  correctShipment,
  fetchTracking,
  type ShipmentRequest,
  type Tracking,
} from '../services/api/shipments';
import { refreshOrder } from '../services/query/orderCache';
import type { Shipment } from '../types/orders';
import { useApiMutation, type ApiMutation } from './useApiMutation';

const TRACKING_POLL_INTERVAL_MS = 60_000;

export function isTrackingUnavailable(error: unknown): boolean {
  return hasErrorCode(error, 'tracking_unavailable');
}

/** Polls while `isVisible`. React Query suspends the polling in the background and offline. */
export function useTracking(shipmentId: string, isVisible: boolean): UseQueryResult<Tracking> {
  const api = useApi();
  return useQuery({
    queryKey: ['shipments', 'tracking', shipmentId],
    queryFn: ({ signal }) => fetchTracking(api, shipmentId, signal),
    enabled: isVisible,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      isTrackingUnavailable(state.error) ? false : TRACKING_POLL_INTERVAL_MS,
  });
}

/** Corrects the shipment `shipmentId`, or adds one when it is undefined. */
export function useSaveShipment(
  orderId: string,
  shipmentId: string | undefined,
): ApiMutation<Shipment, ShipmentRequest> {
  const { api, queryClient } = useServices();
  return useApiMutation({
    mutationFn: (request: ShipmentRequest) =>
      shipmentId ? correctShipment(api, shipmentId, request) : addShipment(api, orderId, request),
    errorDisplay: 'toast',
    // Awaited, because the next shipment's default quantities are computed from the cached order.
    onSuccess: () => refreshOrder(queryClient, orderId),
  });
}
