import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { expoFileViewer } from './expoFileViewer';
import { getStoredFile } from './storedFile';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PATH = 'downloads/coa.pdf';
const MIME_TYPE = 'application/pdf';

beforeEach(() => {
  getStoredFile(PATH).create({ intermediates: true, overwrite: true });
});

test('opens a file on Android with a VIEW intent that grants read access', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValueOnce('content://files/coa.pdf');

  await expoFileViewer.openFile(PATH, MIME_TYPE);

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://files/coa.pdf',
    type: MIME_TYPE,
    flags: 1,
  });
});

test('shares the file when Android has no viewer', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found'));

  await expoFileViewer.openFile(PATH, MIME_TYPE);

  expect(shareAsync).toHaveBeenCalledWith(getStoredFile(PATH).uri, { mimeType: MIME_TYPE });
});

test('opens a file on iOS through the share sheet', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await expoFileViewer.openFile(PATH, MIME_TYPE);

  expect(shareAsync).toHaveBeenCalledWith(getStoredFile(PATH).uri, { mimeType: MIME_TYPE });
});

test.each(['openFile', 'shareFile'] as const)('%s rejects for a missing file', async (method) => {
  await expect(expoFileViewer[method]('missing.pdf', MIME_TYPE)).rejects.toThrow('No stored file');
});
