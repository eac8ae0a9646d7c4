import { removePendingRecord, useDownloadStore, type PendingRecord } from '../../stores/downloads';
import { hasErrorStatus } from '../api/apiError';
import { createDownload, fetchWithdrawnDownloads, updateDownload } from '../api/downloads';
import type { Services } from '../services';
import { deleteLocalCopy } from './localCopies';

export const DOWNLOAD_HISTORY_KEY = ['downloads', 'history'] as const;

async function sendRecord(
  services: Services,
  { downloadId, ...record }: PendingRecord,
): Promise<void> {
  const { localUri, version } = record;
  try {
    await (downloadId
      ? updateDownload(services.api, downloadId, { localUri, version })
      : createDownload(services.api, record));
  } catch (error) {
    if (!hasErrorStatus(error, 400, 403, 404)) throw error;
    // No history row exists through which a later sync could report this source as withdrawn.
    await deleteLocalCopy(services, record.sourceId);
  }
  removePendingRecord(record.clientId);
}

/** Sends completed downloads to the history. Rejects at a transient failure and keeps the rest. */
export async function sendPendingRecords(services: Services): Promise<void> {
  for (const record of useDownloadStore.getState().pendingRecords) {
    await sendRecord(services, record);
    void services.queryClient.invalidateQueries({ queryKey: DOWNLOAD_HISTORY_KEY });
  }
}

export async function deleteWithdrawnCopies(services: Services): Promise<void> {
  const downloads = await fetchWithdrawnDownloads(services.api);
  await Promise.all(downloads.map(({ sourceId }) => deleteLocalCopy(services, sourceId)));
}
