import type { Schemas } from '../types/api';
import { createPersistedUserStore, createUserStore } from './userStore';

/** A picked file, copied into the `FileStore`, that waits to be sent with a message. */
export interface DraftFile {
  id: string;
  draftKey: string;
  path: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
  upload?: { attachment: Schemas['Attachment']; completedAtMs: number };
}

export type UploadState =
  | { status: 'uploading'; progress: number; controller: AbortController }
  | { status: 'failed'; errorMessage: string; canRetry: boolean };

export const useDraftFileStore = createPersistedUserStore('attachmentDrafts', {
  files: [] as DraftFile[],
});

export const useUploadStateStore = createUserStore<Record<string, UploadState | undefined>>({});

export function getDraftFiles(draftKey: string): DraftFile[] {
  return useDraftFileStore.getState().files.filter((file) => file.draftKey === draftKey);
}

export function addDraftFile(file: DraftFile): void {
  useDraftFileStore.setState(({ files }) => ({ files: [...files, file] }));
}

export function setDraftFileUpload(fileId: string, upload: DraftFile['upload']): void {
  useDraftFileStore.setState(({ files }) => ({
    files: files.map((file) => (file.id === fileId ? { ...file, upload } : file)),
  }));
}

export function removeDraftFile(fileId: string): void {
  useDraftFileStore.setState(({ files }) => ({ files: files.filter(({ id }) => id !== fileId) }));
}

export function getUploadState(fileId: string): UploadState | undefined {
  return useUploadStateStore.getState()[fileId];
}

export function setUploadState(fileId: string, state: UploadState | undefined): void {
  useUploadStateStore.setState({ [fileId]: state });
}
