import type { ApiClient } from './client';

const PROBE_TIMEOUT_MS = 10_000;

/** Resolves when the API answers. A captive portal's 200 page does not count. */
export async function probeServer(api: ApiClient): Promise<void> {
  await api.get('/health/live', {
    skipAuth: true,
    timeout: PROBE_TIMEOUT_MS,
    validateStatus: (status) => status === 204,
  });
}
