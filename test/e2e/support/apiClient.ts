import type { APIRequestContext } from '@playwright/test';

import { getCredentials, type Account } from './accounts';
import { API_URL } from './environment';

type RequestOptions = Parameters<APIRequestContext['fetch']>[1];

/** A JSON client for arranging and reading data. A 4xx or 5xx response throws with its body. */
export class ApiClient {
  constructor(
    private readonly request: APIRequestContext,
    private readonly baseUrl: string,
    private readonly headers: Record<string, string> = {},
  ) {}

  get<Body>(path: string) {
    return this.send<Body>(path, { method: 'GET' });
  }

  post<Body>(path: string, data?: object) {
    return this.send<Body>(path, { method: 'POST', data });
  }

  put<Body>(path: string, data?: object) {
    return this.send<Body>(path, { method: 'PUT', data });
  }

  patch<Body>(path: string, data: object) {
    return this.send<Body>(path, { method: 'PATCH', data });
  }

  delete(path: string) {
    return this.send<void>(path, { method: 'DELETE' });
  }

  /** Takes Playwright's request options, such as `multipart`. */
  async send<Body>(path: string, options: RequestOptions): Promise<Body> {
    const response = await this.request.fetch(this.baseUrl + path, {
      headers: this.headers,
      failOnStatusCode: true,
      // Repeats only a request that met a keep-alive connection which the server had closed.
      maxRetries: 1,
      ...options,
    });
    return response.status() === 204 ? (undefined as Body) : response.json();
  }
}

export async function signInWithApi(request: APIRequestContext, account: Account) {
  const tokens = await new ApiClient(request, API_URL).post<{ access: string; refresh: string }>(
    '/auth/login',
    getCredentials(account),
  );
  const client = new ApiClient(request, API_URL, { Authorization: `Bearer ${tokens.access}` });
  return { client, tokens };
}
