import { useEffect } from 'react';

import type { FileSource } from '../adapters/filePicker';
import { MAX_ATTACHMENT_COUNT } from '../constants/attachments';
import { useServices } from '../context/ServicesContext';
import { t } from '../i18n';
import {
  deleteDraftFile,
  deleteDraftFiles,
  importDraftFile,
  resumeDraftUploads,
  uploadDraftFile,
} from '../services/files/draftFiles';
import { pickUploadFiles } from '../services/files/pickUploadFiles';
import { checkOnline } from '../services/networkToasts';
import {
  getDraftFiles,
  useDraftFileStore,
  useUploadStateStore,
  type DraftFile,
  type UploadState,
} from '../stores/attachmentDrafts';
import type { Schemas } from '../types/api';
import { showErrorToast } from '../utils/toast';
import { useIsOnline } from './connectivity';

type Attachment = Schemas['Attachment'];

export interface DraftAttachment extends DraftFile {
  /** Undefined once the file is uploaded. */
  uploadState?: UploadState;
}

export interface AttachmentDraft {
  files: DraftAttachment[];
  /** The uploads in the order picked, or null until every file is uploaded. */
  attachments: Attachment[] | null;
  attachmentIds: string[] | null;
  /** Tells the user why `attachmentIds` is null. */
  blockingMessage?: string;
  pickFiles: (source: FileSource) => Promise<void>;
  retry: (file: DraftFile) => void;
  remove: (file: DraftFile) => void;
  clear: () => void;
}

function getBlockingMessage(files: DraftAttachment[]): string | undefined {
  const statuses = files.map(({ uploadState }) => uploadState?.status);
  if (statuses.includes('failed')) return t('attachments.errors.hasFailedUpload');
  return statuses.includes('uploading') ? t('attachments.errors.stillUploading') : undefined;
}

function showFileLimitToast(): void {
  showErrorToast(t('attachments.rules.tooManyFiles', { count: MAX_ATTACHMENT_COUNT }));
}

/** The attachments of one unsent message. Each uploads when picked; all survive a restart. */
export function useAttachmentDraft(draftKey: string): AttachmentDraft {
  const services = useServices();
  const isOnline = useIsOnline();
  const allFiles = useDraftFileStore((state) => state.files);
  const uploadStates = useUploadStateStore();

  useEffect(() => {
    if (isOnline) resumeDraftUploads(services, draftKey);
  }, [services, draftKey, isOnline]);

  async function pickFiles(source: FileSource): Promise<void> {
    const freeSlotCount = MAX_ATTACHMENT_COUNT - getDraftFiles(draftKey).length;
    if (freeSlotCount <= 0) return showFileLimitToast();
    for (const file of await pickUploadFiles(services, source, freeSlotCount)) {
      if (getDraftFiles(draftKey).length >= MAX_ATTACHMENT_COUNT) return showFileLimitToast();
      await importDraftFile(services, draftKey, file).catch((error: unknown) => {
        services.reportError(error);
        showErrorToast(t('attachments.errors.pick'), { detail: file.name });
      });
    }
  }

  const notStarted: UploadState = {
    status: 'failed',
    errorMessage: t('attachments.errors.notUploaded'),
    canRetry: true,
  };
  const files = allFiles
    .filter((file) => file.draftKey === draftKey)
    .map((file) => ({
      ...file,
      uploadState: file.upload ? undefined : (uploadStates[file.id] ?? notStarted),
    }));
  const blockingMessage = getBlockingMessage(files);
  const attachments = blockingMessage
    ? null
    : files.flatMap(({ upload }) => upload?.attachment ?? []);

  return {
    files,
    attachments,
    attachmentIds: attachments && attachments.map(({ id }) => id),
    blockingMessage,
    pickFiles,
    retry(file) {
      if (checkOnline()) void uploadDraftFile(services, file);
    },
    remove: (file) => deleteDraftFile(services, file),
    clear: () => deleteDraftFiles(services, draftKey),
  };
}
