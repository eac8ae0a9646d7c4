import type { Schemas } from '../types/api';
import { createPersistedUserStore, createUserStore } from './userStore';

export interface LocalCopy {
  path: string;
  mimeType: string;
  version: number;
}

/** A completed download that the server's history does not hold yet. */
export interface PendingRecord extends Required<Schemas['DownloadCreateRequest']> {
  /** The history row to update. Without it, a row is added. */
  downloadId?: string;
}

interface DownloadState {
  /** Keyed by the id of the technical file or shipping document. */
  localCopies: Record<string, LocalCopy>;
  pendingRecords: PendingRecord[];
}

interface Transfer {
  /** A fraction from 0 to 1. */
  progress: number;
  controller: AbortController;
}

export const useDownloadStore = createPersistedUserStore<DownloadState>('downloads', {
  localCopies: {},
  pendingRecords: [],
});

/** The running transfers, keyed like `localCopies`. */
export const useTransferStore = createUserStore<Record<string, Transfer | undefined>>({});

export function getLocalCopy(sourceId: string): LocalCopy | undefined {
  return useDownloadStore.getState().localCopies[sourceId];
}

export function addCompletedDownload(localCopy: LocalCopy, record: PendingRecord): void {
  useDownloadStore.setState(({ localCopies, pendingRecords }) => ({
    localCopies: { ...localCopies, [record.sourceId]: localCopy },
    pendingRecords: [...pendingRecords, record],
  }));
}

export function removeLocalCopy(sourceId: string): void {
  useDownloadStore.setState(({ localCopies }) => ({
    localCopies: Object.fromEntries(Object.entries(localCopies).filter(([id]) => id !== sourceId)),
  }));
}

export function removePendingRecord(clientId: string): void {
  useDownloadStore.setState(({ pendingRecords }) => ({
    pendingRecords: pendingRecords.filter((record) => record.clientId !== clientId),
  }));
}

export function getTransfer(sourceId: string): Transfer | undefined {
  return useTransferStore.getState()[sourceId];
}

export function setTransfer(sourceId: string, transfer: Transfer | undefined): void {
  useTransferStore.setState({ [sourceId]: transfer });
}
