import { createPersistedUserStore } from './userStore';

export interface CachedFile {
  path: string;
  sizeBytes: number;
}

/** The downloaded attachments and thumbnails, most recently used first. */
export const useAttachmentCacheStore = createPersistedUserStore('attachmentCache', {
  files: [] as CachedFile[],
});
