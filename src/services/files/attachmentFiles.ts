import type { DownloadRequest, DownloadResult } from '../../adapters/fileStore';
import type { Schemas } from '../../types/api';
import { buildFilePath } from '../../utils/filePath';
import type { Services } from '../services';
import { recordFileUse } from './attachmentCache';
import { downloadToPath } from './downloadToPath';

type Attachment = Schemas['Attachment'];
export type AttachmentVariant = 'original' | 'thumbnail';

/** An upper estimate, since the API does not report a thumbnail's size. */
const THUMBNAIL_SIZE_BYTES = 100 * 1024;

export function getAttachmentPath({ id, name }: Attachment, variant: AttachmentVariant): string {
  return variant === 'thumbnail'
    ? buildFilePath('thumbnails', `${id}.jpg`)
    : buildFilePath('attachments', id, name);
}

function recordAttachmentUse(
  services: Services,
  attachment: Attachment,
  variant: AttachmentVariant,
): void {
  recordFileUse(services, {
    path: getAttachmentPath(attachment, variant),
    sizeBytes: variant === 'thumbnail' ? THUMBNAIL_SIZE_BYTES : attachment.sizeBytes,
  });
}

/** Whether the device has a copy, which then counts as used. An attachment never changes. */
export async function checkAttachmentCache(
  services: Services,
  attachment: Attachment,
  variant: AttachmentVariant,
): Promise<boolean> {
  const isCached = await services.adapters.fileStore.hasFile(
    getAttachmentPath(attachment, variant),
  );
  if (isCached) recordAttachmentUse(services, attachment, variant);
  return isCached;
}

/** A copy on the device counts as `completed`. */
export async function downloadAttachment(
  services: Services,
  attachment: Attachment,
  variant: AttachmentVariant,
  options?: Pick<DownloadRequest, 'onProgress' | 'signal'>,
): Promise<DownloadResult> {
  if (await checkAttachmentCache(services, attachment, variant)) return { status: 'completed' };
  const isThumbnail = variant === 'thumbnail';
  const result = await downloadToPath(services, {
    ...options,
    path: getAttachmentPath(attachment, variant),
    apiPath: `/files/attachment/${attachment.id}${isThumbnail ? '?thumbnail=true' : ''}`,
    expectedSizeBytes: isThumbnail ? undefined : attachment.sizeBytes,
  });
  if (result.status === 'completed') recordAttachmentUse(services, attachment, variant);
  return result;
}
