import type { DownloadRequest, DownloadResult } from '../../src/adapters/fileStore';
import { useDownloadStore } from '../../src/stores/downloads';
import { createMemoryAdapters } from '../adapters';

export const LOCAL_COPY_PATH = 'downloads/file-1/sheet.pdf';

/** Adapters of a device that holds version 1 of the file of `createTechFile`. */
export function createAdaptersWithLocalCopy() {
  const adapters = createMemoryAdapters();
  adapters.fileStore.files.set(LOCAL_COPY_PATH, 'content');
  const localCopy = { path: LOCAL_COPY_PATH, mimeType: 'application/pdf', version: 1 };
  useDownloadStore.setState({ localCopies: { 'file-1': localCopy } });
  return adapters;
}

/** A `downloadFile` that reports 40% and ends only when it is aborted. */
export function stallDownload({ signal, onProgress }: DownloadRequest) {
  onProgress?.(0.4);
  return new Promise<DownloadResult>((resolve) =>
    signal?.addEventListener('abort', () => resolve({ status: 'cancelled' })),
  );
}
