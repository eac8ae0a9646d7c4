import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { createApiError } from '../services/api/apiError';
import { getImageUriKey } from '../services/files/attachmentCache';
import {
  downloadAttachment,
  getAttachmentPath,
  type AttachmentVariant,
} from '../services/files/attachmentFiles';
import { useAttachmentCacheStore } from '../stores/attachmentCache';
import type { Schemas } from '../types/api';

/** Returns a URI for the image at `path` in the `FileStore`. */
export function useLocalImageUri(path: string): string | undefined {
  const { fileStore } = useServices().adapters;
  const query = useQuery({
    queryKey: ['localImages', path],
    queryFn: () => fileStore.getFileUri(path),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return query.data ?? undefined;
}

/** Downloads the image unless the device has a copy. */
export function useAttachmentImageUri(
  attachment: Schemas['Attachment'],
  variant: AttachmentVariant,
): UseQueryResult<string> {
  const services = useServices();
  const path = getAttachmentPath(attachment, variant);
  return useQuery({
    queryKey: getImageUriKey(path),
    async queryFn() {
      await downloadAttachment(services, attachment, variant);
      const uri = await services.adapters.fileStore.getFileUri(path);
      if (!uri) throw createApiError({ kind: 'unreachable' });
      return uri;
    },
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
  });
}

export function useIsAttachmentSaved(attachment: Schemas['Attachment']): boolean {
  const path = getAttachmentPath(attachment, 'original');
  return useAttachmentCacheStore(({ files }) => files.some((file) => file.path === path));
}
