import { fireEventAsync, screen } from '@testing-library/react-native';

import { createErrorResponse, NO_RESPONSE } from '../../../test/support/apiStub';
import { createProductCard } from '../../../test/support/catalogFactories';
import { createPage } from '../../../test/support/factories';
import { renderScreen, setOnline } from '../../../test/support/render';
import { BookmarksScreen } from './BookmarksScreen';

/** Later list requests get no response, so the screen shows only its own changes. */
async function renderBookmarks(deleteResponse: object | null = null) {
  const { api } = await renderScreen(BookmarksScreen, {
    routes: {
      'GET /bookmarks': createPage([createProductCard({ isBookmarked: true })]),
      'DELETE /bookmarks/product-1': deleteResponse,
      'PUT /bookmarks/product-1': null,
    },
  });
  const star = await screen.findByLabelText('Remove bookmark for Waxy Maize Starch');
  api.setRoutes({ 'GET /bookmarks': NO_RESPONSE });
  return { api, star };
}

test('removes a row with its star before the server responds', async () => {
  const { star } = await renderBookmarks(NO_RESPONSE);

  await fireEventAsync.press(star);

  expect(await screen.findByText('No bookmarks yet')).toBeOnTheScreen();
});

test('restores the bookmark with Undo', async () => {
  const { api, star } = await renderBookmarks();
  await fireEventAsync.press(star);
  await screen.findByText('No bookmarks yet');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Waxy Maize Starch')).toBeOnTheScreen();
  expect(api.getRequests('PUT /bookmarks/product-1')).toHaveLength(1);
});

test('restores the row when the removal fails', async () => {
  const { star } = await renderBookmarks(createErrorResponse(503));

  await fireEventAsync.press(star);
  await screen.findByRole('button', { name: 'Retry' });

  expect(await screen.findByText('Waxy Maize Starch')).toBeOnTheScreen();
});

test('shows the offline toast and offers no Undo while offline', async () => {
  const { star } = await renderBookmarks();
  await setOnline(false);

  await fireEventAsync.press(star);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByText('Undo')).toBeNull();
});
