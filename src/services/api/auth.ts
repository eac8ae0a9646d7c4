import type { AuthTokens } from '../../adapters/tokenStorage';
import type { Schemas } from '../../types/api';
import type { ApiClient } from './client';

export type Credentials = Schemas['LoginRequest'];

export async function logIn(api: ApiClient, credentials: Credentials): Promise<AuthTokens> {
  const response = await api.post<Schemas['TokenPair']>('/auth/login', credentials, {
    skipAuth: true,
  });
  return response.data;
}

export async function refreshTokens(api: ApiClient, refresh: string): Promise<AuthTokens> {
  const response = await api.post<Schemas['TokenPair']>(
    '/auth/refresh',
    { refresh },
    { skipAuth: true },
  );
  return response.data;
}

export async function logOut(api: ApiClient, refresh: string): Promise<void> {
  await api.post('/auth/logout', { refresh }, { skipAuth: true });
}

export async function requestPasswordReset(api: ApiClient, email: string): Promise<void> {
  await api.post('/auth/forgot', { email }, { skipAuth: true });
}
