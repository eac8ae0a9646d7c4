import axios from 'axios';

import type { DownloadRequest, DownloadResult, FileStore } from '../../src/adapters/fileStore';
import { runDownload, type TransferOptions } from '../../src/adapters/runDownload';
import { readBlob } from './readBlob';

/** A test deletes this Cache Storage cache to simulate files removed from the device. */
const CACHE_NAME = 'standIn.files';

const getCacheKey = (path: string): string => `/${encodeURIComponent(path)}`;

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheKey(path), new Response(blob));
}

function findEntry(path: string): Promise<Response | undefined> {
  return caches.match(getCacheKey(path), { cacheName: CACHE_NAME });
}

async function transferFile(
  { url, path, expectedSizeBytes }: DownloadRequest,
  { headers, signal, onBytesReceived }: TransferOptions,
): Promise<DownloadResult> {
  const { status, data } = await axios.get<Blob>(url, {
    headers,
    signal,
    responseType: 'blob',
    validateStatus: null,
    onDownloadProgress: ({ loaded }) => onBytesReceived(loaded),
  });
  if (status !== 200) return { status: 'httpError', httpStatus: status };
  if (expectedSizeBytes && data.size !== expectedSizeBytes) return { status: 'sizeMismatch' };
  await writeBlob(path, data);
  return { status: 'completed' };
}

export const browserFileStore: FileStore = {
  downloadFile: (request) => runDownload(request, (options) => transferFile(request, options)),
  importFile: async (sourceUri, path) => writeBlob(path, await readBlob(sourceUri)),
  writeTextFile: (path, text) => writeBlob(path, new Blob([text])),
  hasFile: async (path) => (await findEntry(path)) !== undefined,
  async getFileUri(path) {
    const entry = await findEntry(path);
    return entry ? URL.createObjectURL(await entry.blob()) : null;
  },
  async deleteFile(path) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheKey(path));
  },
  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};
