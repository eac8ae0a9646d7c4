import { getLocalCopy, removeLocalCopy, type LocalCopy } from '../../stores/downloads';
import type { Services } from '../services';

/** Returns the local copy if its file still exists, and otherwise removes its entry. */
export async function findLocalCopy(
  { adapters }: Services,
  sourceId: string,
): Promise<LocalCopy | undefined> {
  const localCopy = getLocalCopy(sourceId);
  if (!localCopy || (await adapters.fileStore.hasFile(localCopy.path))) return localCopy;
  // A download that completed during the check has replaced the entry.
  if (getLocalCopy(sourceId) === localCopy) removeLocalCopy(sourceId);
  return undefined;
}

export async function deleteLocalCopy({ adapters }: Services, sourceId: string): Promise<void> {
  const localCopy = getLocalCopy(sourceId);
  if (!localCopy) return;
  await adapters.fileStore.deleteFile(localCopy.path);
  removeLocalCopy(sourceId);
}
