import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { expoFilePicker } from './expoFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const OPTIONS = { maxFileCount: 5 };
const CANCELLED_RESULT = { canceled: true, assets: null } as const;

function createCachedFile(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

function mockCameraPermission(granted: boolean) {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted } as ImagePicker.PermissionResponse);
}

beforeEach(() => {
  mockCameraPermission(true);
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(CANCELLED_RESULT);
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(CANCELLED_RESULT);
  jest.mocked(DocumentPicker.getDocumentAsync).mockResolvedValue(CANCELLED_RESULT);
});

test.each(['camera', 'photos', 'documents'] as const)(
  'returns cancelled when the %s picker is closed',
  async (source) => {
    expect(await expoFilePicker.pickFiles(source, OPTIONS)).toEqual({ status: 'cancelled' });
  },
);

test('returns permissionDenied without camera permission', async () => {
  mockCameraPermission(false);

  expect(await expoFilePicker.pickFiles('camera', OPTIONS)).toEqual({ status: 'permissionDenied' });
});

test('requests up to maxFileCount photos in a compatible format', async () => {
  await expoFilePicker.pickFiles('photos', { maxFileCount: 3 });

  expect(jest.mocked(ImagePicker.launchImageLibraryAsync).mock.lastCall?.[0]).toMatchObject({
    allowsMultipleSelection: true,
    selectionLimit: 3,
    preferredAssetRepresentationMode: 'compatible',
  });
});

test('describes a re-encoded photo by its output file', async () => {
  const uri = createCachedFile('output.jpeg', '1234');
  jest.spyOn(File.prototype, 'type', 'get').mockReturnValueOnce('image/jpeg');
  const asset = {
    uri,
    width: 1,
    height: 1,
    fileName: 'IMG_1.HEIC',
    mimeType: 'image/heic',
    fileSize: 99,
  };
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await expoFilePicker.pickFiles('photos', OPTIONS)).toEqual({
    status: 'picked',
    files: [{ uri, name: 'IMG_1.jpeg', mimeType: 'image/jpeg', sizeBytes: 4 }],
  });
});

test('keeps the name of a document whose provider reports no type or size', async () => {
  const uri = createCachedFile('copy.pdf', '123');
  const asset = { uri, name: '시험성적서.pdf', lastModified: 0 };
  jest
    .mocked(DocumentPicker.getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await expoFilePicker.pickFiles('documents', OPTIONS)).toEqual({
    status: 'picked',
    files: [{ uri, name: '시험성적서.pdf', mimeType: 'application/octet-stream', sizeBytes: 3 }],
  });
});

test('creates the form part that React Native reads from disk', async () => {
  const file = { uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 1 };

  expect(await expoFilePicker.createFormPart(file)).toEqual({
    uri: 'file:///a.pdf',
    name: 'a.pdf',
    type: 'application/pdf',
  });
});
