import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { PickedFile } from '../../adapters/filePicker';
import { t } from '../../i18n';
import {
  addDraftFile,
  getDraftFiles,
  getUploadState,
  removeDraftFile,
  setDraftFileUpload,
  setUploadState,
  type DraftFile,
  type UploadState,
} from '../../stores/attachmentDrafts';
import { useSessionStore } from '../../stores/session';
import type { Schemas } from '../../types/api';
import { buildFilePath } from '../../utils/filePath';
import { hasErrorStatus } from '../api/apiError';
import { getErrorMessage, getFieldErrors } from '../api/errorMessage';
import type { Services } from '../services';
import { uploadFile } from './uploadFile';

/** The server purges an unused upload after 7 days. */
const UPLOAD_LIFETIME_MS = 6 * 24 * 60 * 60 * 1000;

function describeFailure(error: unknown): UploadState {
  const isRefused = hasErrorStatus(error, 400, 413, 415);
  const errorMessage = isRefused
    ? (getFieldErrors(error).file ?? getErrorMessage(error))
    : t('attachments.errors.uploadFailed');
  return { status: 'failed', errorMessage, canRetry: !isRefused };
}

/** Never rejects: a failure becomes the file's `UploadState`. */
export async function uploadDraftFile(services: Services, file: DraftFile): Promise<void> {
  if (getUploadState(file.id)?.status === 'uploading') return;

  const controller = new AbortController();
  setUploadState(file.id, { status: 'uploading', progress: 0, controller });
  // Removing the file or wiping the user's data deletes the state; it must not come back.
  const updateState = (state: UploadState | undefined): void => {
    if (getUploadState(file.id)?.status === 'uploading') setUploadState(file.id, state);
  };
  const unsubscribe = useSessionStore.subscribe(({ status }) => {
    if (status !== 'signedIn') controller.abort();
  });

  try {
    const uri = await services.adapters.fileStore.getFileUri(file.path);
    if (!uri) {
      const errorMessage = t('attachments.errors.fileMissing');
      return updateState({ status: 'failed', errorMessage, canRetry: false });
    }
    const attachment = await uploadFile<Schemas['Attachment']>(services, {
      path: '/attachments',
      file: { uri, name: file.name, mimeType: file.mimeType, sizeBytes: file.sizeBytes },
      signal: controller.signal,
      onProgress: (progress) => updateState({ status: 'uploading', progress, controller }),
    });
    setDraftFileUpload(file.id, { attachment, completedAtMs: Date.now() });
    updateState(undefined);
  } catch (error) {
    services.reportError(error);
    updateState(describeFailure(error));
  } finally {
    unsubscribe();
  }
}

export async function importDraftFile(
  services: Services,
  draftKey: string,
  { uri, ...metadata }: PickedFile,
): Promise<void> {
  const id = randomUUID();
  const file = { ...metadata, id, draftKey, path: buildFilePath('drafts', id, metadata.name) };
  await services.adapters.fileStore.importFile(uri, file.path);
  addDraftFile(file);
  if (onlineManager.isOnline()) void uploadDraftFile(services, file);
}

/** Uploads the files that a restart or a lost connection interrupted, and expired uploads. */
export function resumeDraftUploads(services: Services, draftKey: string): void {
  for (const file of getDraftFiles(draftKey)) {
    const state = getUploadState(file.id);
    const isRefused = state?.status === 'failed' && !state.canRetry;
    const isUploaded = file.upload && Date.now() - file.upload.completedAtMs < UPLOAD_LIFETIME_MS;
    if (isRefused || isUploaded) continue;
    setDraftFileUpload(file.id, undefined);
    void uploadDraftFile(services, file);
  }
}

export function deleteDraftFile({ adapters, reportError }: Services, file: DraftFile): void {
  const state = getUploadState(file.id);
  if (state?.status === 'uploading') state.controller.abort();
  setUploadState(file.id, undefined);
  removeDraftFile(file.id);
  adapters.fileStore.deleteFile(file.path).catch(reportError);
}

export function deleteDraftFiles(services: Services, draftKey: string): void {
  getDraftFiles(draftKey).forEach((file) => deleteDraftFile(services, file));
}

export function deleteSentDraftFiles(
  services: Services,
  draftKey: string,
  sentAttachmentIds: string[],
): void {
  getDraftFiles(draftKey)
    .filter(({ upload }) => upload && sentAttachmentIds.includes(upload.attachment.id))
    .forEach((file) => deleteDraftFile(services, file));
}
