import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createDownloadRecord } from '../../../test/support/catalogFactories';
import { createPage } from '../../../test/support/factories';
import { renderScreen } from '../../../test/support/render';
import { formatDate } from '../../utils/dates';
import { DownloadsScreen } from './DownloadsScreen';

const routes = {
  'GET /downloads': createPage([createDownloadRecord()]),
  'PATCH /downloads/download-1': createDownloadRecord(),
};

test('shows the name, source, size and date of a download', async () => {
  const date = formatDate(createDownloadRecord().downloadedAt);

  await renderScreen(DownloadsScreen, { routes });

  expect(await screen.findByText('sheet.pdf')).toBeOnTheScreen();
  expect(screen.getByText(`Waxy Maize Starch 512 B · ${date}`)).toBeOnTheScreen();
});

test('shows the empty prompt', async () => {
  await renderScreen(DownloadsScreen, { routes: { 'GET /downloads': createPage([]) } });

  expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
});

test('updates the history row on "Download again"', async () => {
  const { api } = await renderScreen(DownloadsScreen, { routes });

  await fireEventAsync.press(await screen.findByText('Download again'));

  await waitFor(() => expect(api.getRequests('PATCH /downloads/download-1')).toHaveLength(1));
});

test('shows a withdrawn file without a download button', async () => {
  const download = createDownloadRecord({ isWithdrawn: true, currentFile: null });

  await renderScreen(DownloadsScreen, { routes: { 'GET /downloads': createPage([download]) } });

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /sheet\.pdf/ })).toBeNull();
});
