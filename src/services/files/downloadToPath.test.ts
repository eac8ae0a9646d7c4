import { createTokens } from '../../../test/support/factories';
import { stallDownload } from '../../../test/support/localCopies';
import { createTestServices } from '../../../test/support/testServices';
import { flushPromises } from '../../../test/support/waitUntil';
import { downloadToPath } from './downloadToPath';

const REQUEST = { apiPath: '/files/attachment/1', path: 'a.pdf', expectedSizeBytes: 5 };
const UNAUTHORIZED = { status: 'httpError', httpStatus: 401 } as const;

async function setUp() {
  const context = await createTestServices({ routes: { 'POST /auth/refresh': createTokens() } });
  return { ...context, downloadFile: jest.spyOn(context.adapters.fileStore, 'downloadFile') };
}

test('refreshes the token and repeats the download after a 401', async () => {
  const { services, api, downloadFile } = await setUp();
  downloadFile.mockResolvedValueOnce(UNAUTHORIZED);

  const result = await downloadToPath(services, REQUEST);

  expect(result).toEqual({ status: 'completed' });
  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('returns the second 401', async () => {
  const { services, downloadFile } = await setUp();
  downloadFile.mockResolvedValue(UNAUTHORIZED);

  const result = await downloadToPath(services, REQUEST);

  expect(result).toEqual(UNAUTHORIZED);
  expect(downloadFile).toHaveBeenCalledTimes(2);
});

test('aborts the transfer on sign-out', async () => {
  const { services, downloadFile } = await setUp();
  downloadFile.mockImplementation(stallDownload);
  const result = downloadToPath(services, REQUEST);
  await flushPromises();

  await services.session.signOut();

  expect(await result).toEqual({ status: 'cancelled' });
});

test('deletes a file that completes after sign-out', async () => {
  const { services, adapters, downloadFile } = await setUp();
  downloadFile.mockImplementation(async ({ path }) => {
    await services.session.signOut();
    adapters.fileStore.files.set(path, 'content');
    return { status: 'completed' };
  });

  await downloadToPath(services, REQUEST);

  expect(adapters.fileStore.files.size).toBe(0);
});
