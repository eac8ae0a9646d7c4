import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { DownloadRequest, DownloadResult, FileStore } from '../fileStore';
import { runDownload, type TransferOptions } from '../runDownload';
import { getStoreDirectory, getStoredFile } from './storedFile';

const DOWNLOAD_CACHE_NAME = 'PartialDownloads';
const CACHE_DIRECTORY_NAMES = [DOWNLOAD_CACHE_NAME, 'ImagePicker', 'DocumentPicker'];
// expo-file-system reports a non-2xx status only in its error message; Android adds the colon.
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;

function createParentDirectory(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function transferFile(
  { url, path, expectedSizeBytes }: DownloadRequest,
  { headers, signal, onBytesReceived }: TransferOptions,
): Promise<DownloadResult> {
  // A failed download can leave a partial file on Android, so it never targets `path` directly.
  const temporaryFile = createParentDirectory(
    new File(Paths.cache, DOWNLOAD_CACHE_NAME, randomUUID()),
  );
  try {
    const downloadedFile = await File.downloadFileAsync(url, temporaryFile, {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onBytesReceived(bytesWritten),
    });
    if (expectedSizeBytes && downloadedFile.size !== expectedSizeBytes)
      return { status: 'sizeMismatch' };
    await downloadedFile.move(createParentDirectory(getStoredFile(path)), { overwrite: true });
    return { status: 'completed' };
  } catch (error) {
    const httpStatus = HTTP_STATUS_PATTERN.exec(String(error))?.[1];
    if (httpStatus === undefined) throw error;
    return { status: 'httpError', httpStatus: Number(httpStatus) };
  } finally {
    deleteIfPresent(temporaryFile);
  }
}

export const expoFileStore: FileStore = {
  downloadFile: (request) => runDownload(request, (options) => transferFile(request, options)),
  async importFile(sourceUri, path) {
    await new File(sourceUri).copy(createParentDirectory(getStoredFile(path)), { overwrite: true });
  },
  async writeTextFile(path, text) {
    const file = getStoredFile(path);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
  },
  hasFile: async (path) => getStoredFile(path).exists,
  async getFileUri(path) {
    const file = getStoredFile(path);
    return file.exists ? file.uri : null;
  },
  deleteFile: async (path) => deleteIfPresent(getStoredFile(path)),
  async deleteAllFiles() {
    deleteIfPresent(getStoreDirectory());
    for (const name of CACHE_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
