export interface DownloadRequest {
  url: string;
  /** Sent as a bearer token. A download bypasses token refresh, so pass a fresh one. */
  accessToken: string;
  path: string;
  /** Omitted for a thumbnail, whose size is unknown: skips the size check and the progress. */
  expectedSizeBytes?: number;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export type DownloadResult =
  | { status: 'completed' }
  | { status: 'cancelled' }
  | { status: 'timeout' }
  | { status: 'httpError'; httpStatus: number }
  | { status: 'sizeMismatch' }
  | { status: 'failed' };

/**
 * The user's files on this device. Each `path` is relative, because the iOS container moves between
 * app updates; build it with `buildFilePath`. Its last segment is the name that other apps show.
 */
export interface FileStore {
  /** Changes the file at `path` only when the result is `completed`. */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
  /** Copies a picked file to `path`, where it survives a restart. */
  importFile(sourceUri: string, path: string): Promise<void>;
  writeTextFile(path: string, text: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Returns a URI for expo-image or `createFormPart`, or null for a missing file. Do not persist it. */
  getFileUri(path: string): Promise<string | null>;
  /** Ignores a missing file. */
  deleteFile(path: string): Promise<void>;
  /** Also empties the picker and image caches. */
  deleteAllFiles(): Promise<void>;
}
