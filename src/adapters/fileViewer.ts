/**
 * Hands a file of the `FileStore` to another app. Both methods reject when `path` is missing, and
 * may resolve only when the user returns.
 */
export interface FileViewer {
  openFile(path: string, mimeType: string): Promise<void>;
  shareFile(path: string, mimeType: string): Promise<void>;
}
