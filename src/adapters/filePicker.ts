export type FileSource = 'camera' | 'photos' | 'documents';

export interface PickedFile {
  /** Absolute and temporary. `FileStore.importFile` makes a copy that survives a restart. */
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface PickOptions {
  /** At least 1. The document picker cannot enforce it, so the caller checks the result's length. */
  maxFileCount: number;
  /** Types that the document picker offers. Defaults to all. */
  mimeTypes?: readonly string[];
}

export type PickResult =
  | { status: 'picked'; files: PickedFile[] }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' };

export interface FilePicker {
  pickFiles(source: FileSource, options: PickOptions): Promise<PickResult>;
  /** Returns the value for `FormData.append`. Send the file name in a field of its own. */
  createFormPart(file: PickedFile): Promise<Blob>;
}
