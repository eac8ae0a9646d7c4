import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../context/ServicesContext';
import {
  createDeletionRequest,
  fetchOpenDeletionRequest,
  type DeletionRequest,
} from '../services/api/deletionRequests';
import { useApiMutation, type ApiMutation } from './useApiMutation';

const OPEN_REQUEST_KEY = ['deletionRequests', 'open'] as const;

export function useOpenDeletionRequest(): UseQueryResult<DeletionRequest | null> {
  const api = useApi();
  return useQuery({ queryKey: OPEN_REQUEST_KEY, queryFn: () => fetchOpenDeletionRequest(api) });
}

export function useCreateDeletionRequest(): ApiMutation<DeletionRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => createDeletionRequest(api),
    onSuccess: (request) => queryClient.setQueryData(OPEN_REQUEST_KEY, request),
    errorDisplay: 'toast',
  });
}
