import type { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileViewer } from '../fileViewer';
import { getStoredFile } from './storedFile';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function getExistingFile(path: string): File {
  const file = getStoredFile(path);
  if (!file.exists) throw new Error(`No stored file at path ${path}`);
  return file;
}

async function shareFile(path: string, mimeType: string): Promise<void> {
  await shareAsync(getExistingFile(path).uri, { mimeType });
}

async function openWithViewIntent(path: string, mimeType: string): Promise<void> {
  const { contentUri } = getExistingFile(path);
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // No installed app views `mimeType`. The share sheet can still save or send the file.
    await shareFile(path, mimeType);
  }
}

export const expoFileViewer: FileViewer = {
  // On iOS, the share sheet lists the apps that open the file.
  openFile: (path, mimeType) =>
    Platform.OS === 'android' ? openWithViewIntent(path, mimeType) : shareFile(path, mimeType),
  shareFile,
};
