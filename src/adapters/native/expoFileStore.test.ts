import { Directory, File, Paths, type DownloadOptions } from 'expo-file-system';
import { Image } from 'expo-image';

import type { DownloadRequest } from '../fileStore';
import { expoFileStore } from './expoFileStore';
import { getStoredFile } from './storedFile';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'temporary-name' }));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

const PATH = 'downloads/1/시험성적서 (최종).pdf';
const CONTENT = '0123456789';
const REQUEST: DownloadRequest = {
  url: 'http://api.test/files/tech_file/1',
  accessToken: 'access-token',
  path: PATH,
  expectedSizeBytes: CONTENT.length,
};

function mockTransfer(content: string, finish: (options: DownloadOptions) => unknown = () => {}) {
  return jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, target, options = {}) => {
      const file = new File(target.uri);
      file.write(content);
      await finish(options);
      return file;
    });
}

function waitForAbort({ signal }: DownloadOptions) {
  return new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));
}

beforeEach(async () => {
  jest.useFakeTimers();
  await expoFileStore.deleteAllFiles();
  jest.clearAllMocks();
});

describe('downloadFile', () => {
  test('stores the response at the path', async () => {
    mockTransfer(CONTENT);

    await expoFileStore.downloadFile(REQUEST);

    expect(getStoredFile(PATH).textSync()).toBe(CONTENT);
  });

  test('sends the bearer token', async () => {
    const download = mockTransfer(CONTENT);

    await expoFileStore.downloadFile(REQUEST);

    expect(download.mock.lastCall?.[2]?.headers).toEqual({ Authorization: 'Bearer access-token' });
  });

  test('reports progress without a Content-Length', async () => {
    mockTransfer(CONTENT, (options) => options.onProgress?.({ bytesWritten: 4, totalBytes: -1 }));
    const onProgress = jest.fn();

    await expoFileStore.downloadFile({ ...REQUEST, onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.4);
  });

  test('returns sizeMismatch for a truncated response', async () => {
    mockTransfer('0123');

    expect(await expoFileStore.downloadFile(REQUEST)).toEqual({ status: 'sizeMismatch' });
  });

  test.each([
    [CONTENT, CONTENT],
    ['0123', 'previous'],
  ])('with an existing copy, the response %j leaves %j', async (content, expectedContent) => {
    await expoFileStore.writeTextFile(PATH, 'previous');
    mockTransfer(content);

    await expoFileStore.downloadFile(REQUEST);

    expect(getStoredFile(PATH).textSync()).toBe(expectedContent);
  });

  test.each([
    [
      'Unable to download a file: response has status 404',
      { status: 'httpError', httpStatus: 404 },
    ],
    [
      'Unable to download a file: response has status: 401',
      { status: 'httpError', httpStatus: 401 },
    ],
    ['Connection reset', { status: 'failed' }],
  ])('maps the error %j', async (message, expectedResult) => {
    mockTransfer('', () => Promise.reject(new Error(message)));

    expect(await expoFileStore.downloadFile(REQUEST)).toEqual(expectedResult);
  });

  test('deletes the partial file of a failed download', async () => {
    mockTransfer('0123', () => Promise.reject(new Error('Connection reset')));

    await expoFileStore.downloadFile(REQUEST);

    expect(new Directory(Paths.cache, 'PartialDownloads').list()).toEqual([]);
  });

  test('returns cancelled when the signal aborts', async () => {
    mockTransfer('0123', waitForAbort);
    const controller = new AbortController();

    const result = expoFileStore.downloadFile({ ...REQUEST, signal: controller.signal });
    controller.abort();

    expect(await result).toEqual({ status: 'cancelled' });
  });

  test('returns timeout after 15 s without progress', async () => {
    mockTransfer('0123', waitForAbort);

    const result = expoFileStore.downloadFile(REQUEST);
    jest.advanceTimersByTime(15_000);

    expect(await result).toEqual({ status: 'timeout' });
  });

  test('restarts the timeout on progress', async () => {
    const download = mockTransfer(CONTENT, (options) => {
      jest.advanceTimersByTime(14_000);
      options.onProgress?.({ bytesWritten: 4, totalBytes: 10 });
      jest.advanceTimersByTime(14_000);
    });

    await expoFileStore.downloadFile(REQUEST);

    expect(download.mock.lastCall?.[2]?.signal?.aborted).toBe(false);
  });
});

test('importFile keeps a copy after the picked file is deleted', async () => {
  const pickedFile = new File(Paths.cache, 'photo.jpg');
  pickedFile.write('photo');

  await expoFileStore.importFile(pickedFile.uri, 'drafts/photo.jpg');
  pickedFile.delete();

  expect(getStoredFile('drafts/photo.jpg').textSync()).toBe('photo');
});

test('getFileUri resolves the path against the document directory', async () => {
  await expoFileStore.writeTextFile('meetings/a b.ics', 'BEGIN:VCALENDAR');

  expect(await expoFileStore.getFileUri('meetings/a b.ics')).toBe(
    Paths.join(Paths.document, 'files/meetings/a b.ics'),
  );
});

test('getFileUri returns null for a missing file', async () => {
  expect(await expoFileStore.getFileUri(PATH)).toBeNull();
});

test.each(['deleteFile', 'deleteAllFiles'] as const)('%s removes a stored file', async (method) => {
  await expoFileStore.writeTextFile(PATH, CONTENT);

  await expoFileStore[method](PATH);

  expect(await expoFileStore.hasFile(PATH)).toBe(false);
});

test.each(['ImagePicker', 'DocumentPicker'])(
  'deleteAllFiles empties the %s cache',
  async (name) => {
    const cachedFile = new File(Paths.cache, name, 'photo.jpg');
    cachedFile.create({ intermediates: true });

    await expoFileStore.deleteAllFiles();

    expect(cachedFile.exists).toBe(false);
  },
);

test('deleteAllFiles empties the image cache', async () => {
  await expoFileStore.deleteAllFiles();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
