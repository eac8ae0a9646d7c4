import type { CursorPage, Notification } from '../../types/api';
import type { ApiClient } from './client';

export async function registerDevice(api: ApiClient, pushToken: string): Promise<void> {
  await api.put(`/devices/${pushToken}`);
}

export async function unregisterDevice(api: ApiClient, pushToken: string): Promise<void> {
  await api.delete(`/devices/${pushToken}`);
}

/** Fetches every page of the user's unacknowledged notifications. */
export async function fetchPendingNotifications(
  api: ApiClient,
  cursor?: string,
): Promise<Notification[]> {
  const { data } = await api.get<CursorPage<Notification>>('/notifications', {
    params: { cursor },
  });
  const remaining = data.nextCursor ? await fetchPendingNotifications(api, data.nextCursor) : [];
  return [...data.results, ...remaining];
}

export async function acknowledgeNotifications(api: ApiClient, ids: string[]): Promise<void> {
  await api.post('/notifications/ack', { ids });
}
