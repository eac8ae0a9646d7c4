import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, NO_RESPONSE } from '../../test/support/apiStub';
import { createAttachment, createPickedFile } from '../../test/support/inquiryFactories';
import { renderHookWithServices, setOnline } from '../../test/support/render';
import type { PickedFile } from '../adapters/filePicker';
import { useDraftFileStore } from '../stores/attachmentDrafts';
import { useDialogStore } from '../utils/dialog';
import { useAttachmentDraft } from './attachments';

const UPLOAD_ROUTE = 'POST /attachments';

async function renderDraft(uploadResponse: unknown = createAttachment()) {
  const context = await renderHookWithServices(() => useAttachmentDraft('draft-1'), {
    routes: { [UPLOAD_ROUTE]: () => uploadResponse },
  });
  async function pickFiles(files: PickedFile[] = [createPickedFile()]) {
    context.adapters.filePicker.pickFiles.mockResolvedValue({ status: 'picked', files });
    await act(() => context.result.current.pickFiles('documents'));
  }
  return { ...context, pickFiles };
}

test('gives the ids once every file is uploaded', async () => {
  const { result, pickFiles } = await renderDraft();

  await pickFiles();

  await waitFor(() => expect(result.current.attachmentIds).toEqual(['attachment-1']));
});

test('gives no ids during an upload', async () => {
  const { result, pickFiles } = await renderDraft(NO_RESPONSE);

  await pickFiles();

  expect(result.current.attachmentIds).toBeNull();
  await act(async () => result.current.clear());
});

test('keeps the first 5 of 6 files', async () => {
  const { result, pickFiles } = await renderDraft();

  await pickFiles(Array.from({ length: 6 }, () => createPickedFile()));

  expect(result.current.files).toHaveLength(5);
  expect(screen.getByText('You can attach at most 5 files.')).toBeOnTheScreen();
});

test('refuses a file over 10 MB and keeps the others', async () => {
  const { result, pickFiles } = await renderDraft();

  await pickFiles([
    createPickedFile({ name: 'scan.pdf', sizeBytes: 10_485_761 }),
    createPickedFile(),
  ]);

  expect(result.current.files.map(({ name }) => name)).toEqual(['report.pdf']);
});

test('offers Settings when the camera permission is denied', async () => {
  const { result, adapters } = await renderDraft();
  adapters.filePicker.pickFiles.mockResolvedValue({ status: 'permissionDenied' });

  await act(async () => void result.current.pickFiles('camera'));

  expect(useDialogStore.getState().request?.confirmLabel).toBe('Open Settings');
});

test('uploads a failed file again on retry', async () => {
  const { result, api, pickFiles } = await renderDraft(createErrorResponse(429));
  await pickFiles();
  api.setRoutes({ [UPLOAD_ROUTE]: createAttachment() });

  await act(async () => result.current.retry(result.current.files[0]!));

  await waitFor(() => expect(result.current.attachmentIds).toEqual(['attachment-1']));
});

test('uploads a file picked offline once online', async () => {
  const { result, pickFiles } = await renderDraft();
  await setOnline(false);
  await pickFiles();

  await setOnline(true);

  await waitFor(() => expect(result.current.attachmentIds).toEqual(['attachment-1']));
});

test('uploads a file again when the server may have purged it', async () => {
  const { result, api, pickFiles } = await renderDraft();
  await pickFiles();
  await setOnline(false);
  const upload = { attachment: createAttachment(), completedAtMs: 0 };
  await act(async () =>
    useDraftFileStore.setState({ files: [{ ...result.current.files[0]!, upload }] }),
  );
  api.setRoutes({ [UPLOAD_ROUTE]: createAttachment({ id: 'attachment-2' }) });

  await setOnline(true);

  await waitFor(() => expect(result.current.attachmentIds).toEqual(['attachment-2']));
});

test('deletes the local copy of a removed file', async () => {
  const { result, adapters, pickFiles } = await renderDraft();
  await pickFiles();

  await act(async () => result.current.remove(result.current.files[0]!));

  expect(adapters.fileStore.files.size).toBe(0);
});
