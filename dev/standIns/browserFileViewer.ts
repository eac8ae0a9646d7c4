import type { FileViewer } from '../../src/adapters/fileViewer';
import { getFileName } from '../../src/utils/filePath';
import { browserFileStore } from './browserFileStore';

async function startBrowserDownload(path: string): Promise<void> {
  const uri = await browserFileStore.getFileUri(path);
  if (uri === null) throw new Error(`No stored file at path ${path}`);
  Object.assign(document.createElement('a'), { href: uri, download: getFileName(path) }).click();
  URL.revokeObjectURL(uri);
}

export const browserFileViewer: FileViewer = {
  openFile: startBrowserDownload,
  shareFile: startBrowserDownload,
};
