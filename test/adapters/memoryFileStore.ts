import type { FileStore } from '../../src/adapters/fileStore';

/** `files` maps each path to its text, or to the URL or URI that it was copied from. */
export function createMemoryFileStore() {
  const files = new Map<string, string>();
  const fileStore: FileStore = {
    async downloadFile({ url, path, onProgress, signal }) {
      if (signal?.aborted) return { status: 'cancelled' };
      onProgress?.(1);
      files.set(path, url);
      return { status: 'completed' };
    },
    importFile: async (sourceUri, path) => void files.set(path, sourceUri),
    writeTextFile: async (path, text) => void files.set(path, text),
    hasFile: async (path) => files.has(path),
    getFileUri: async (path) => (files.has(path) ? `memory://${path}` : null),
    deleteFile: async (path) => void files.delete(path),
    deleteAllFiles: async () => files.clear(),
  };
  return { ...fileStore, files };
}
