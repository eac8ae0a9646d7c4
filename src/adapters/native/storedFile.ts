import { Directory, File, Paths } from 'expo-file-system';

export function getStoreDirectory(): Directory {
  return new Directory(Paths.document, 'files');
}

export function getStoredFile(path: string): File {
  return new File(getStoreDirectory(), path);
}
