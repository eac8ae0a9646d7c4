import type { Me, Schemas } from '../../types/api';
import type { ApiClient } from './client';

export type MeChanges = Schemas['PatchedNotificationSettingsRequest'];

export async function fetchMe(api: ApiClient): Promise<Me> {
  const response = await api.get<Me>('/me');
  return response.data;
}

/** Identifies the owner of a token that the session has not stored yet. */
export async function fetchTokenOwner(api: ApiClient, accessToken: string): Promise<Me> {
  const response = await api.get<Me>('/me', {
    skipAuth: true,
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  return response.data;
}

export async function updateMe(api: ApiClient, changes: MeChanges): Promise<Me> {
  const response = await api.patch<Me>('/me', changes);
  return response.data;
}
