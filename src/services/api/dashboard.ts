import type { QueryParams, Schemas } from '../../types/api';
import type { ApiClient } from './client';

export type Dashboard = Schemas['Dashboard'];

export async function fetchDashboard(
  api: ApiClient,
  params: QueryParams<'/dashboard'>,
  signal?: AbortSignal,
): Promise<Dashboard> {
  return (await api.get<Dashboard>('/dashboard', { params, signal })).data;
}
