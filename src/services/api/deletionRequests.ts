import type { CursorPage, Schemas } from '../../types/api';
import type { ApiClient } from './client';

export type DeletionRequest = Schemas['DeletionRequest'];

export async function fetchOpenDeletionRequest(api: ApiClient): Promise<DeletionRequest | null> {
  const response = await api.get<CursorPage<DeletionRequest>>('/deletion-requests');
  return response.data.results[0] ?? null;
}

export async function createDeletionRequest(api: ApiClient): Promise<DeletionRequest> {
  const response = await api.post<DeletionRequest>('/deletion-requests');
  return response.data;
}
