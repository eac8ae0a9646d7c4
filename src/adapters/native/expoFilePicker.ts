import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { FilePicker, PickedFile, PickOptions, PickResult } from '../filePicker';

const DEFAULT_MIME_TYPE = 'application/octet-stream';
const IMAGE_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.8,
  // iOS returns HEIC otherwise.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

// After re-encoding, Android still reports the original's name, type and size, so read the output file.
function convertImageAsset({ uri, fileName }: ImagePicker.ImagePickerAsset): PickedFile {
  const file = new File(uri);
  const stem = (fileName ?? file.name).replace(/\.\w+$/, '');
  return { uri, name: stem + file.extension, mimeType: file.type, sizeBytes: file.size };
}

function convertImageResult({ assets }: ImagePicker.ImagePickerResult): PickResult {
  return assets
    ? { status: 'picked', files: assets.map(convertImageAsset) }
    : { status: 'cancelled' };
}

async function takePhoto(): Promise<PickResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: 'permissionDenied' };
  return convertImageResult(await ImagePicker.launchCameraAsync(IMAGE_OPTIONS));
}

// The system's photo picker needs no permission.
async function pickPhotos({ maxFileCount }: PickOptions): Promise<PickResult> {
  const result = await ImagePicker.launchImageLibraryAsync({
    ...IMAGE_OPTIONS,
    allowsMultipleSelection: maxFileCount > 1,
    selectionLimit: maxFileCount,
  });
  return convertImageResult(result);
}

async function pickDocuments({
  maxFileCount,
  mimeTypes = ['*/*'],
}: PickOptions): Promise<PickResult> {
  const { assets } = await DocumentPicker.getDocumentAsync({
    type: [...mimeTypes],
    multiple: maxFileCount > 1,
  });
  if (!assets) return { status: 'cancelled' };
  const files = assets.map(({ uri, name, mimeType = DEFAULT_MIME_TYPE }) => ({
    uri,
    name,
    mimeType,
    sizeBytes: new File(uri).size,
  }));
  return { status: 'picked', files };
}

const PICKERS = { camera: takePhoto, photos: pickPhotos, documents: pickDocuments };

export const expoFilePicker: FilePicker = {
  pickFiles: (source, options) => PICKERS[source](options),
  // React Native's XMLHttpRequest reads a part of this shape from disk. The DOM types do not declare it.
  createFormPart: async ({ uri, name, mimeType }) =>
    ({ uri, name, type: mimeType }) as unknown as Blob,
};
