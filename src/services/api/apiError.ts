import { isAxiosError, isCancel } from 'axios';

import type { Schemas } from '../../types/api';

export type ApiFailure =
  /** No response: the device is offline or the connection was refused or dropped. */
  | { kind: 'unreachable' }
  | { kind: 'timeout' }
  /** A 4xx response with the API's error body. */
  | { kind: 'refused'; status: number; body: Schemas['Error'] }
  /** A 5xx response, or an error response that did not come from the API. */
  | { kind: 'server'; status: number }
  /** The caller aborted the request, or the sign-in that made it has ended. */
  | { kind: 'cancelled' };

export type ApiError = Error & ApiFailure;

const ERROR_NAME = 'ApiError';

export function createApiError(failure: ApiFailure): ApiError {
  const error = new Error(`API request failed with kind "${failure.kind}"`);
  return Object.assign(error, { name: ERROR_NAME }, failure);
}

export function isApiError<Kind extends ApiFailure['kind']>(
  error: unknown,
  kind?: Kind,
): error is ApiError & { kind: Kind } {
  return (
    error instanceof Error &&
    error.name === ERROR_NAME &&
    (kind === undefined || (error as ApiError).kind === kind)
  );
}

/** Whether the API refused the request with one of the given HTTP statuses. */
export function hasErrorStatus(error: unknown, ...statuses: number[]): boolean {
  return isApiError(error, 'refused') && statuses.includes(error.status);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return isApiError(error, 'refused') && error.body.code === code;
}

function isErrorBody(body: unknown): body is Schemas['Error'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** Maps an axios error to an `ApiError`, which holds no token or request body. Others pass through. */
export function toApiError(error: unknown): unknown {
  if (isCancel(error)) {
    return createApiError({ kind: 'cancelled' });
  }
  if (!isAxiosError<unknown>(error)) {
    return error;
  }
  if (!error.response) {
    return createApiError({ kind: error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable' });
  }
  const { status, data } = error.response;
  return status < 500 && isErrorBody(data)
    ? createApiError({ kind: 'refused', status, body: data })
    : createApiError({ kind: 'server', status });
}
