import { useServices } from '../context/ServicesContext';
import { placeOrder, type NewOrder, type OrderPlacement } from '../services/api/orderPlacement';
import { storeOrder } from '../services/query/orderCache';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export function usePlaceOrder(): ApiMutation<OrderPlacement, NewOrder> {
  const { api, queryClient } = useServices();
  return useApiMutation({
    mutationFn: (request: NewOrder) => placeOrder(api, request),
    onSuccess: ({ order }) => storeOrder(queryClient, order),
  });
}
