import type { PickedFile } from '../../adapters/filePicker';
import { startProgressTimeout } from '../../utils/progressTimeout';
import { createApiError } from '../api/apiError';
import type { Services } from '../services';

interface UploadRequest {
  /** Relative to the API's address. */
  path: string;
  file: PickedFile;
  /** Sent beside `file` and `name`. Undefined values are omitted. */
  fields?: Record<string, string | undefined>;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/**
 * Posts `file` as multipart and returns the response body. Rejects with an `ApiError`: `cancelled`
 * when `signal` aborts, and `timeout` after 15 s without progress.
 */
export async function uploadFile<ResponseBody>(
  { api, adapters, connectivity }: Services,
  { path, file, fields, onProgress, signal }: UploadRequest,
): Promise<ResponseBody> {
  const form = new FormData();
  for (const [name, value] of Object.entries({ name: file.name, ...fields })) {
    if (value !== undefined) form.append(name, value);
  }
  form.append('file', await adapters.filePicker.createFormPart(file));

  const timeout = startProgressTimeout(signal);
  try {
    const response = await api.post<ResponseBody>(path, form, {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: timeout.signal,
      onUploadProgress({ progress }) {
        timeout.restart();
        onProgress?.(progress ?? 0);
      },
    });
    return response.data;
  } catch (error) {
    if (!timeout.hasExpired()) throw error;
    connectivity.checkServer();
    throw createApiError({ kind: 'timeout' });
  } finally {
    timeout.dispose();
  }
}
