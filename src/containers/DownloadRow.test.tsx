import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createMemoryAdapters } from '../../test/adapters';
import { createDownloadRecord, createTechFile } from '../../test/support/catalogFactories';
import {
  createAdaptersWithLocalCopy,
  LOCAL_COPY_PATH,
  stallDownload,
} from '../../test/support/localCopies';
import { renderScreen, setOnline } from '../../test/support/render';
import { DownloadRow } from './DownloadRow';

function renderRow({ adapters = createMemoryAdapters(), file = createTechFile() } = {}) {
  return renderScreen(() => <DownloadRow sourceType="tech_file" file={file} />, {
    adapters,
    routes: { 'POST /downloads': createDownloadRecord() },
  });
}

async function pressButton(name: string) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

test('opens the file after the download', async () => {
  const { adapters } = await renderRow();

  await pressButton('Download Data sheet');

  await waitFor(() =>
    expect(adapters.fileViewer.openFile).toHaveBeenCalledWith(LOCAL_COPY_PATH, 'application/pdf'),
  );
});

test('shows the percentage during a transfer', async () => {
  const { adapters } = await renderRow();
  jest.spyOn(adapters.fileStore, 'downloadFile').mockImplementation(stallDownload);

  await pressButton('Download Data sheet');

  expect(await screen.findByText('40%')).toBeOnTheScreen();
});

test('restores the Download button after a cancel', async () => {
  const { adapters } = await renderRow();
  jest.spyOn(adapters.fileStore, 'downloadFile').mockImplementation(stallDownload);
  await pressButton('Download Data sheet');

  await pressButton('Cancel download of Data sheet');

  expect(await screen.findByRole('button', { name: 'Download Data sheet' })).toBeOnTheScreen();
});

test('repeats a failed download from the toast', async () => {
  const { adapters } = await renderRow();
  jest.spyOn(adapters.fileStore, 'downloadFile').mockResolvedValueOnce({ status: 'failed' });
  await pressButton('Download Data sheet');

  await pressButton('Retry');

  expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
});

test('shows the offline toast and starts no download while offline', async () => {
  const { adapters } = await renderRow();
  await setOnline(false);

  await pressButton('Download Data sheet');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(adapters.fileStore.files.size).toBe(0);
});

test.each([
  ['Open Data sheet', 'openFile'],
  ['Share Data sheet', 'shareFile'],
] as const)('"%s" works offline with a local copy', async (buttonName, method) => {
  const { adapters } = await renderRow({ adapters: createAdaptersWithLocalCopy() });
  await setOnline(false);

  await pressButton(buttonName);

  expect(adapters.fileViewer[method]).toHaveBeenCalledWith(LOCAL_COPY_PATH, 'application/pdf');
});

test('marks a copy of a replaced file', async () => {
  const file = createTechFile({ version: 2 });

  await renderRow({ adapters: createAdaptersWithLocalCopy(), file });

  expect(screen.getByText('Newer version available')).toBeOnTheScreen();
});

test('offers "Download again" on a history row whose file was deleted', async () => {
  const adapters = createAdaptersWithLocalCopy();
  adapters.fileStore.files.clear();
  const record = createDownloadRecord();

  await renderScreen(
    () => <DownloadRow sourceType="tech_file" file={createTechFile()} record={record} />,
    { adapters },
  );

  expect(screen.getByText('Download again')).toBeOnTheScreen();
});
