import type { FileSource, PickedFile } from '../../adapters/filePicker';
import { UPLOAD_MIME_TYPES } from '../../constants/attachments';
import { t } from '../../i18n';
import { showConfirmDialog } from '../../utils/dialog';
import { getFileSizeError } from '../../utils/messageRules';
import { showErrorToast } from '../../utils/toast';
import type { Services } from '../services';

async function offerSystemSettings({ adapters }: Services, source: FileSource): Promise<void> {
  const isConfirmed = await showConfirmDialog({
    title: t(`attachments.permission.${source}`),
    message: t('attachments.permission.message'),
    confirmLabel: t('attachments.permission.openSettings'),
    cancelLabel: t('attachments.permission.notNow'),
  });
  if (isConfirmed) await adapters.localNotifications.openSystemSettings();
}

function checkFileSize(file: PickedFile): boolean {
  const sizeError = getFileSizeError(file.sizeBytes);
  if (sizeError) showErrorToast(sizeError, { detail: file.name });
  return !sizeError;
}

/**
 * Returns the picked files of an acceptable size, and tells the user about every other outcome.
 * Never rejects. The document picker can return more than `maxFileCount` files.
 */
export async function pickUploadFiles(
  services: Services,
  source: FileSource,
  maxFileCount: number,
): Promise<PickedFile[]> {
  try {
    const options = { maxFileCount, mimeTypes: UPLOAD_MIME_TYPES };
    const result = await services.adapters.filePicker.pickFiles(source, options);
    if (result.status === 'picked') return result.files.filter(checkFileSize);
    if (result.status === 'permissionDenied') await offerSystemSettings(services, source);
  } catch (error) {
    services.reportError(error);
    showErrorToast(t('attachments.errors.pick'));
  }
  return [];
}
