import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { NO_RESPONSE } from '../../../test/support/apiStub';
import {
  createProduct,
  createProductCard,
  createProductPage,
} from '../../../test/support/catalogFactories';
import { createCustomer, createManager } from '../../../test/support/factories';
import { renderScreen } from '../../../test/support/render';
import { productKeys } from '../../services/query/productCache';
import { ProductDetailScreen } from './ProductDetailScreen';

function renderDetail(response: object = createProduct(), user = createCustomer()) {
  return renderScreen(ProductDetailScreen, {
    user,
    params: { productId: 'product-1' },
    routes: { 'GET /products/product-1': response },
  });
}

test.each(['A cook-up starch.', 'Bakery', '13% max', 'Data sheet'])('shows "%s"', async (text) => {
  await renderDetail();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('shows the name from a cached search while the detail loads', async () => {
  const { services } = await renderDetail(NO_RESPONSE);
  const search = { pages: [createProductPage([createProductCard()])], pageParams: [1] };

  await act(async () => services.queryClient.setQueryData([...productKeys.searches, {}], search));

  expect(await screen.findByText('Waxy Maize Starch')).toBeOnTheScreen();
});

test.each([
  ['Ask a question', { type: 'qa', productId: 'product-1' }],
  ['Request sample', { type: 'qa', productId: 'product-1', isSampleRequest: true }],
])('"%s" opens New Inquiry with the product', async (name, expectedParams) => {
  const { onNavigate } = await renderDetail();

  await fireEventAsync.press(await screen.findByRole('button', { name }));

  expect(onNavigate).toHaveBeenCalledWith('NewInquiry', expectedParams);
});

test('offers no sample of an archived product', async () => {
  await renderDetail(createProduct({ isArchived: true }));

  await screen.findByText('No longer available');

  expect(screen.queryByText('Request sample')).toBeNull();
});

test.each(['Ask a question', 'Bookmark Waxy Maize Starch'])(
  'offers a manager no "%s"',
  async (name) => {
    await renderDetail(createProduct(), createManager());

    await screen.findByText('Waxy Maize Starch');

    expect(screen.queryByRole('button', { name })).toBeNull();
  },
);
