import { useAttachmentCacheStore, type CachedFile } from '../../stores/attachmentCache';
import type { Services } from '../services';

export const MAX_CACHE_BYTES = 100 * 1024 * 1024;
export const MAX_CACHED_FILE_COUNT = 300;

/** The key has no persisted root, because a URI is valid for one run of the app. */
export function getImageUriKey(path: string): readonly string[] {
  return ['attachmentImages', path];
}

function sumSizes(files: CachedFile[]): number {
  return files.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0);
}

/** Marks `file` as the most recently used, and deletes the least recently used beyond the limits. */
export function recordFileUse(
  { adapters, queryClient, reportError }: Services,
  file: CachedFile,
): void {
  const otherFiles = useAttachmentCacheStore
    .getState()
    .files.filter(({ path }) => path !== file.path);
  const files = [file, ...otherFiles];
  const keptFiles = files.slice(0, MAX_CACHED_FILE_COUNT);
  while (sumSizes(keptFiles) > MAX_CACHE_BYTES) keptFiles.pop();
  useAttachmentCacheStore.setState({ files: keptFiles });

  for (const { path } of files.slice(keptFiles.length)) {
    adapters.fileStore.deleteFile(path).catch(reportError);
    queryClient.removeQueries({ queryKey: getImageUriKey(path) });
  }
}
