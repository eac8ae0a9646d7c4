import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { createErrorResponse, NO_RESPONSE } from '../../../test/support/apiStub';
import {
  createFacets,
  createProductCard,
  createProductPage,
} from '../../../test/support/catalogFactories';
import { renderScreen } from '../../../test/support/render';
import { ProductSearchScreen } from './ProductSearchScreen';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

const STAR_LABEL = 'Bookmark Waxy Maize Starch';

async function renderSearch() {
  const context = await renderScreen(ProductSearchScreen, {
    routes: {
      'GET /products': createProductPage([createProductCard()], 14),
      'GET /products/facets': createFacets(),
    },
  });
  await screen.findByText('14 products');
  const getLastParams = () => context.api.getRequests('GET /products').at(-1)?.params;

  async function searchFor(text: string, response: object) {
    context.api.setRoutes({ 'GET /products': response });
    await fireEventAsync.changeText(screen.getByRole('searchbox'), text);
    await waitFor(() => expect(getLastParams()?.q).toBe(text));
  }
  return { ...context, getLastParams, searchFor };
}

test('opens a product', async () => {
  const { onNavigate } = await renderSearch();

  await fireEventAsync.press(screen.getByText('Waxy Maize Starch'));

  expect(onNavigate).toHaveBeenCalledWith('ProductDetail', { productId: 'product-1' });
});

test('keeps the previous results while a search loads', async () => {
  const { searchFor } = await renderSearch();

  await searchFor('pectin', NO_RESPONSE);

  expect(screen.getByText('Waxy Maize Starch')).toBeOnTheScreen();
});

test('ignores a slow response to an earlier search', async () => {
  const { searchFor } = await renderSearch();
  let sendSlowResponse = (_page: object) => {};
  await searchFor('pe', new Promise((resolve) => (sendSlowResponse = resolve)));
  await searchFor('pectin', createProductPage([createProductCard({ name: 'Pectin' })]));

  await act(async () => sendSlowResponse(createProductPage([createProductCard({ name: 'Pea' })])));

  expect(await screen.findByText('Pectin')).toBeOnTheScreen();
  expect(screen.queryByText('Pea')).toBeNull();
});

test('restores all products with "Clear filters" after no match', async () => {
  const { searchFor } = await renderSearch();
  await searchFor('saffron', createProductPage([]));
  await screen.findByText('No products match; clear filters');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('14 products')).toBeOnTheScreen();
});

test.each([
  ['Industry', 'Bakery 9', { industry: ['Bakery'] }],
  ['Application', 'Thickener 4', { application: ['Thickener'] }],
  ['Characteristics', 'Maize 3', { char: ['Source:Maize'] }],
])('filters by %s', async (filterName, optionName, expectedParams) => {
  const { getLastParams } = await renderSearch();
  await fireEventAsync.press(screen.getByRole('button', { name: filterName }));

  await fireEventAsync.press(await screen.findByRole('checkbox', { name: optionName }));

  await waitFor(() => expect(getLastParams()).toMatchObject(expectedParams));
});

test('fills the star with a haptic before the server responds', async () => {
  const { api } = await renderSearch();
  api.setRoutes({ 'PUT /bookmarks/product-1': NO_RESPONSE });

  await fireEventAsync.press(screen.getByLabelText(STAR_LABEL));

  expect(await screen.findByLabelText(/^Remove bookmark/)).toBeOnTheScreen();
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('rolls the star back when the request fails', async () => {
  const { api } = await renderSearch();
  api.setRoutes({
    'PUT /bookmarks/product-1': createErrorResponse(503),
    'GET /products': NO_RESPONSE,
  });

  await fireEventAsync.press(screen.getByLabelText(STAR_LABEL));
  await screen.findByRole('button', { name: 'Retry' });

  expect(await screen.findByLabelText(STAR_LABEL)).toBeOnTheScreen();
});
