import { CanceledError, type InternalAxiosRequestConfig } from 'axios';

import { createPickedFile } from '../../../test/support/inquiryFactories';
import { createTestServices } from '../../../test/support/testServices';
import { uploadFile } from './uploadFile';

/** Starts an upload whose transport never responds. `onOutcome` receives the error kind. */
async function startUpload(signal?: AbortSignal) {
  const { services } = await createTestServices();
  jest.spyOn(services.connectivity, 'checkServer').mockImplementation(() => {});
  jest.useFakeTimers();
  const onOutcome = jest.fn();
  const config = await new Promise<InternalAxiosRequestConfig>((resolveConfig) => {
    services.api.defaults.adapter = (requestConfig) =>
      new Promise((_resolve, reject) => {
        requestConfig.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
        resolveConfig(requestConfig);
      });
    uploadFile(services, { path: '/attachments', file: createPickedFile(), signal }).catch(
      ({ kind }) => onOutcome(kind),
    );
  });
  const reportProgress = () =>
    config.onUploadProgress?.({ loaded: 1, bytes: 1, progress: 0.5, lengthComputable: true });
  return { onOutcome, reportProgress };
}

afterEach(() => jest.useRealTimers());

test('times out after 15 s without progress', async () => {
  const { onOutcome } = await startUpload();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(onOutcome).toHaveBeenCalledWith('timeout');
});

test('continues past 15 s while it makes progress', async () => {
  const { onOutcome, reportProgress } = await startUpload();

  await jest.advanceTimersByTimeAsync(14_000);
  reportProgress();
  await jest.advanceTimersByTimeAsync(14_000);

  expect(onOutcome).not.toHaveBeenCalled();
});

test('rejects as cancelled when the signal aborts', async () => {
  const controller = new AbortController();
  const { onOutcome } = await startUpload(controller.signal);

  controller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(onOutcome).toHaveBeenCalledWith('cancelled');
});
