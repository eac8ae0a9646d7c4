import { randomUUID } from 'expo-crypto';

import type { DownloadResult } from '../../adapters/fileStore';
import {
  addCompletedDownload,
  getLocalCopy,
  getTransfer,
  setTransfer,
} from '../../stores/downloads';
import type { Schemas } from '../../types/api';
import { buildFilePath } from '../../utils/filePath';
import type { Services } from '../services';
import { sendPendingRecords } from './downloadHistory';
import { downloadToPath } from './downloadToPath';

/** The current version of a technical file or shipping document. */
export interface DownloadSource extends Omit<Schemas['CurrentFile'], 'id'> {
  sourceType: Schemas['SourceType'];
  sourceId: string;
  /** The history row that a download updates. Without it, a download adds a row. */
  downloadId?: string;
}

function saveDownload(services: Services, source: DownloadSource, path: string): void {
  const { sourceType, sourceId, downloadId, mimeType, version } = source;
  const previousPath = getLocalCopy(sourceId)?.path;
  addCompletedDownload(
    { path, mimeType, version },
    { clientId: randomUUID(), sourceType, sourceId, downloadId, version, localUri: path },
  );
  if (previousPath && previousPath !== path) {
    services.adapters.fileStore.deleteFile(previousPath).catch(services.reportError);
  }
  sendPendingRecords(services).catch(services.reportError);
}

/** Saves a local copy and records it in the history. A second call during a transfer is cancelled. */
export async function downloadFile(
  services: Services,
  source: DownloadSource,
): Promise<DownloadResult> {
  const { sourceType, sourceId, fileName, sizeBytes } = source;
  if (getTransfer(sourceId)) return { status: 'cancelled' };

  const path = buildFilePath('downloads', sourceId, fileName);
  const controller = new AbortController();
  setTransfer(sourceId, { progress: 0, controller });
  const result = await downloadToPath(services, {
    apiPath: `/files/${sourceType}/${sourceId}`,
    path,
    expectedSizeBytes: sizeBytes,
    signal: controller.signal,
    onProgress(progress) {
      if (getTransfer(sourceId)) setTransfer(sourceId, { progress, controller });
    },
  });
  if (result.status === 'completed') saveDownload(services, source, path);
  setTransfer(sourceId, undefined);
  return result;
}

export function cancelDownload(sourceId: string): void {
  getTransfer(sourceId)?.controller.abort();
}
