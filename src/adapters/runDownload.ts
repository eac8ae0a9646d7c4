import { startProgressTimeout } from '../utils/progressTimeout';
import type { DownloadRequest, DownloadResult } from './fileStore';

export interface TransferOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  onBytesReceived: (totalByteCount: number) => void;
}

/** Adds authorization, progress, cancellation and the timeout to a file store's `transfer`. */
export async function runDownload(
  { accessToken, expectedSizeBytes, onProgress, signal }: DownloadRequest,
  transfer: (options: TransferOptions) => Promise<DownloadResult>,
): Promise<DownloadResult> {
  const timeout = startProgressTimeout(signal);
  try {
    return await transfer({
      headers: { Authorization: `Bearer ${accessToken}` },
      signal: timeout.signal,
      onBytesReceived(totalByteCount) {
        timeout.restart();
        if (expectedSizeBytes) onProgress?.(Math.min(1, totalByteCount / expectedSizeBytes));
      },
    });
  } catch {
    if (signal?.aborted) return { status: 'cancelled' };
    return { status: timeout.hasExpired() ? 'timeout' : 'failed' };
  } finally {
    timeout.dispose();
  }
}
