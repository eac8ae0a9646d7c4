import { createErrorResponse, type StubRoutes } from '../../../test/support/apiStub';
import { createDownloadRecord, createTechFile } from '../../../test/support/catalogFactories';
import { createAdaptersWithLocalCopy, LOCAL_COPY_PATH } from '../../../test/support/localCopies';
import { createTestServices } from '../../../test/support/testServices';
import { flushPromises } from '../../../test/support/waitUntil';
import { getLocalCopy, useDownloadStore } from '../../stores/downloads';
import { downloadFile } from './downloadFile';
import { deleteWithdrawnCopies, sendPendingRecords } from './downloadHistory';

const SOURCE = { ...createTechFile(), sourceType: 'tech_file', sourceId: 'file-1' } as const;

function setUp(routes?: StubRoutes) {
  return createTestServices({
    adapters: createAdaptersWithLocalCopy(),
    routes: { 'POST /downloads': createDownloadRecord(), ...routes },
  });
}

test('records a completed download with its relative path', async () => {
  const { services, api } = await setUp();

  await downloadFile(services, SOURCE);
  await flushPromises();

  expect(api.getRequests('POST /downloads')).toMatchObject([
    {
      body: { sourceType: 'tech_file', sourceId: 'file-1', localUri: LOCAL_COPY_PATH, version: 1 },
    },
  ]);
});

test.each(['failed', 'timeout', 'sizeMismatch', 'cancelled'] as const)(
  'records nothing when the result is %s',
  async (status) => {
    const { services, adapters, api } = await setUp();
    jest.spyOn(adapters.fileStore, 'downloadFile').mockResolvedValue({ status });

    await downloadFile(services, SOURCE);
    await flushPromises();

    expect(api.getRequests('POST /downloads')).toEqual([]);
  },
);

test('starts one transfer for two concurrent calls', async () => {
  const { services, adapters } = await setUp();
  const transfer = jest.spyOn(adapters.fileStore, 'downloadFile');

  await Promise.all([downloadFile(services, SOURCE), downloadFile(services, SOURCE)]);

  expect(transfer).toHaveBeenCalledTimes(1);
});

test('deletes the previous version when the file name has changed', async () => {
  const { services, adapters } = await setUp();

  await downloadFile(services, { ...SOURCE, fileName: 'v2.pdf', version: 2 });

  expect([...adapters.fileStore.files.keys()]).toEqual(['downloads/file-1/v2.pdf']);
});

test('resends a failed history request with the same clientId', async () => {
  const { services, api } = await setUp({ 'POST /downloads': createErrorResponse(503) });
  await downloadFile(services, SOURCE);
  await flushPromises();
  api.setRoutes({ 'POST /downloads': createDownloadRecord() });

  await sendPendingRecords(services);

  const [firstRequest, secondRequest] = api.getRequests('POST /downloads');
  expect(secondRequest?.body).toEqual(firstRequest?.body);
  expect(useDownloadStore.getState().pendingRecords).toEqual([]);
});

test('deletes a copy whose source was withdrawn before it was recorded', async () => {
  const { services, adapters } = await setUp({ 'POST /downloads': createErrorResponse(404) });

  await downloadFile(services, SOURCE);
  await flushPromises();

  expect(adapters.fileStore.files.size).toBe(0);
});

test('deletes the copies that the server lists as withdrawn', async () => {
  const { services, adapters } = await setUp({
    'GET /downloads/withdrawn': { results: [createDownloadRecord()] },
  });

  await deleteWithdrawnCopies(services);

  expect(adapters.fileStore.files.size).toBe(0);
  expect(getLocalCopy('file-1')).toBeUndefined();
});
