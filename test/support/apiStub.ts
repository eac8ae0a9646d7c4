import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ApiClient } from '../../src/services/api/client';

export interface StubRequest {
  /** The method and path, as in `GET /orders/order-1`. */
  route: string;
  params: Record<string, unknown>;
  body: unknown;
}

type StubHandler = (request: StubRequest) => unknown;

/** Maps a route to its response body, or to a function that returns it or a promise of it. */
export type StubRoutes = Record<string, StubHandler | object | null>;

class StubFailure {
  constructor(
    readonly errorCode: string,
    readonly response?: { status: number; data: unknown },
  ) {}
}

export function createErrorResponse(
  status: number,
  body: { code?: string; message?: string; fieldErrors?: Record<string, string[]> } = {},
) {
  const data = { code: 'error', message: `Failed with status ${status}`, ...body };
  return new StubFailure(AxiosError.ERR_BAD_RESPONSE, { status, data });
}

class CreatedResponse {
  constructor(readonly data: unknown) {}
}

/** A 201 response. A plain body is sent with 200. */
export function createCreatedResponse(body: object) {
  return new CreatedResponse(body);
}

export const TIMEOUT = new StubFailure(AxiosError.ETIMEDOUT);
export const NETWORK_ERROR = new StubFailure(AxiosError.ERR_NETWORK);
export const NO_RESPONSE = new Promise<never>(() => {});

/** Replaces the client's transport. Its interceptors still run, and a route without a stub gives 404. */
export function stubApi(api: ApiClient, initialRoutes: StubRoutes = {}) {
  const routes = { ...initialRoutes };
  const requests: StubRequest[] = [];

  async function getResult(request: StubRequest): Promise<unknown> {
    const stub = routes[request.route];
    if (stub === undefined) {
      return createErrorResponse(404, { message: `No stub for ${request.route}` });
    }
    return typeof stub === 'function' ? stub(request) : stub;
  }

  api.defaults.adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);
    const result = await getResult(request);
    const response = { status: 200, statusText: '', headers: {}, config, data: result };
    if (result instanceof StubFailure) {
      const errorResponse = result.response && { ...response, ...result.response };
      throw new AxiosError(request.route, result.errorCode, config, {}, errorResponse);
    }
    if (result instanceof CreatedResponse) return { ...response, status: 201, data: result.data };
    return response;
  };

  return {
    setRoutes: (newRoutes: StubRoutes) => void Object.assign(routes, newRoutes),
    getRequests: (route: string) => requests.filter((request) => request.route === route),
  };
}
