import type { DownloadRequest, DownloadResult } from '../../adapters/fileStore';
import type { Schemas } from '../../types/api';
import { buildFilePath } from '../../utils/filePath';
import type { Services } from '../services';
import { downloadToPath } from './downloadToPath';

type Attachment = Schemas['Attachment'];
export type AttachmentVariant = 'original' | 'thumbnail';

export function getAttachmentPath({ id, name }: Attachment, variant: AttachmentVariant): string {
  return variant === 'thumbnail'
    ? buildFilePath('thumbnails', `${id}.jpg`)
    : buildFilePath('attachments', id, name);
}

/** An attachment never changes, so a copy on the device counts as `completed`. */
export async function downloadAttachment(
  services: Services,
  attachment: Attachment,
  variant: AttachmentVariant,
  options?: Pick<DownloadRequest, 'onProgress' | 'signal'>,
): Promise<DownloadResult> {
  const path = getAttachmentPath(attachment, variant);
  if (await services.adapters.fileStore.hasFile(path)) return { status: 'completed' };
  const isThumbnail = variant === 'thumbnail';
  return downloadToPath(services, {
    ...options,
    path,
    apiPath: `/files/attachment/${attachment.id}${isThumbnail ? '?thumbnail=true' : ''}`,
    expectedSizeBytes: isThumbnail ? undefined : attachment.sizeBytes,
  });
}
