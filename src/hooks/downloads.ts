import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi, useServices } from '../context/ServicesContext';
import { fetchDownloads, type Download } from '../services/api/downloads';
import {
  deleteWithdrawnCopies,
  DOWNLOAD_HISTORY_KEY,
  sendPendingRecords,
} from '../services/files/downloadHistory';
import { findLocalCopy } from '../services/files/localCopies';
import { useDownloadStore, useTransferStore, type LocalCopy } from '../stores/downloads';
import { useIsForeground } from './connectivity';
import { useCursorQuery, type CursorQueryResult } from './useCursorQuery';

const PENDING_RECORD_RETRY_MS = 30_000;

export function useDownloads(): CursorQueryResult<Download> {
  const api = useApi();
  return useCursorQuery({
    queryKey: DOWNLOAD_HISTORY_KEY,
    fetchPage: (cursor, signal) => fetchDownloads(api, cursor, signal),
  });
}

/** The copy on this device. Its file is checked on mount and on each return to the app. */
export function useLocalCopy(sourceId: string): LocalCopy | undefined {
  const services = useServices();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) findLocalCopy(services, sourceId).catch(services.reportError);
  }, [isForeground, services, sourceId]);
  return useDownloadStore((state) => state.localCopies[sourceId]);
}

/** A fraction from 0 to 1 during a transfer. */
export function useDownloadProgress(sourceId: string): number | undefined {
  return useTransferStore((transfers) => transfers[sourceId]?.progress);
}

/**
 * Sends pending history records and deletes withdrawn copies. As a query, it runs again on
 * reconnect, on return to the app and on each order change. Mount it once per sign-in.
 */
export function useDownloadSync(): void {
  const services = useServices();
  const hasLocalCopies = useDownloadStore((state) => Object.keys(state.localCopies).length > 0);
  const hasPendingRecords = useDownloadStore((state) => state.pendingRecords.length > 0);
  useQuery({
    queryKey: ['downloads', 'sync'],
    async queryFn() {
      await Promise.all([sendPendingRecords(services), deleteWithdrawnCopies(services)]);
      return null;
    },
    enabled: hasLocalCopies || hasPendingRecords,
    staleTime: 0,
    refetchInterval: hasPendingRecords && PENDING_RECORD_RETRY_MS,
  });
}
