const MAX_SEGMENT_BYTES = 255;
const MAX_EXTENSION_LENGTH = 10;
const RESERVED_CHARACTERS = /[\p{Cc}\p{Cs}/\\:*?"<>|^]/gu;

function truncateToBytes(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  const characters = [...text].slice(0, maxBytes);
  while (encoder.encode(characters.join('')).length > maxBytes) characters.pop();
  return characters.join('');
}

function sanitizeSegment(segment: string): string {
  const name = segment
    .replace(RESERVED_CHARACTERS, '_')
    .replace(/^\.*$/, '_')
    // expo-file-system leaves square brackets unescaped, and Android's URI parser rejects them.
    .replaceAll('[', '(')
    .replaceAll(']', ')');
  const extension = new RegExp(`\\.\\w{1,${MAX_EXTENSION_LENGTH}}$`).exec(name)?.[0] ?? '';
  const stem = name.slice(0, name.length - extension.length);
  return truncateToBytes(stem, MAX_SEGMENT_BYTES - extension.length) + extension;
}

/** Joins `segments` into a `FileStore` path. Each becomes one valid name, whatever text it holds. */
export function buildFilePath(...segments: string[]): string {
  return segments.map(sanitizeSegment).join('/');
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
