import { create, isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';

import type { TokenManager } from '../session/tokenManager';
import { createApiError, isApiError, toApiError } from './apiError';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Sends the request without the stored access token, and never refreshes on 401. */
    skipAuth?: boolean;
    /** Set by the client: the credentials that the request was sent with. */
    sentWith?: { signInId: number; accessToken: string };
    /** Set by the client on the one repeat that follows a 401. */
    isReplay?: boolean;
  }
}

export type ApiClient = AxiosInstance;

export const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  apiUrl: string;
  tokenManager: TokenManager;
  /** Called when a request gets no response from the API. */
  onConnectionFailure: () => void;
}

/** Creates the app's one HTTP client. Each failed request rejects with an `ApiError`. */
export function createApiClient({
  apiUrl,
  tokenManager,
  onConnectionFailure,
}: ApiClientOptions): ApiClient {
  const client = create({
    baseURL: apiUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    // Arrays repeat the parameter: status=a&status=b.
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });

  function assertSameSignIn(config: AxiosRequestConfig | undefined): void {
    if (config?.sentWith && config.sentWith.signInId !== tokenManager.getSignInId()) {
      throw createApiError({ kind: 'cancelled' });
    }
  }

  client.interceptors.request.use(async (config) => {
    if (!config.skipAuth) {
      assertSameSignIn(config);
      const signInId = tokenManager.getSignInId();
      const accessToken = await tokenManager.getFreshAccessToken();
      config.sentWith = { signInId, accessToken };
      config.headers.Authorization = `Bearer ${accessToken}`;
    }
    return config;
  });

  client.interceptors.response.use(
    (response) => {
      assertSameSignIn(response.config);
      return response;
    },
    async (error: unknown) => {
      if (!isAxiosError(error)) {
        throw error;
      }
      const { config, response } = error;
      assertSameSignIn(config);
      if (response?.status === 401 && config?.sentWith && !config.isReplay) {
        tokenManager.invalidateAccessToken(config.sentWith.accessToken);
        return client.request({ ...config, isReplay: true });
      }
      const apiError = toApiError(error);
      if (!isApiError(apiError, 'refused') && !isApiError(apiError, 'cancelled')) {
        onConnectionFailure();
      }
      throw apiError;
    },
  );

  return client;
}
