import type { FilePicker, PickedFile } from '../../src/adapters/filePicker';
import { readBlob } from './readBlob';

/** A test sets this `localStorage` key to `denied`. */
const CAMERA_PERMISSION_KEY = 'standIn.cameraPermission';

function convertFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}

function openFileChooser(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  async pickFiles(source, { maxFileCount, mimeTypes = [] }) {
    if (source === 'camera' && localStorage.getItem(CAMERA_PERMISSION_KEY) === 'denied') {
      return { status: 'permissionDenied' };
    }
    const accept = source === 'documents' ? mimeTypes.join(',') : 'image/*';
    const files = await openFileChooser(accept, source !== 'camera' && maxFileCount > 1);
    return files.length > 0
      ? { status: 'picked', files: files.map(convertFile) }
      : { status: 'cancelled' };
  },
  createFormPart: async ({ uri, name, mimeType }) =>
    new File([await readBlob(uri)], name, { type: mimeType }),
};
