import { fireEventAsync, screen } from '@testing-library/react-native';

import { createProductCard, createProductPage } from '../../test/support/catalogFactories';
import { renderScreen } from '../../test/support/render';
import { ProductPickerSheet } from './ProductPickerSheet';

const routes = { 'GET /products': createProductPage([createProductCard()]) };

function renderSheet(isVisible: boolean, onSelect = jest.fn()) {
  return renderScreen(
    () => <ProductPickerSheet isVisible={isVisible} onSelect={onSelect} onClose={jest.fn()} />,
    { routes },
  );
}

test('returns the selected product', async () => {
  const onSelect = jest.fn();
  await renderSheet(true, onSelect);

  await fireEventAsync.press(await screen.findByText('Waxy Maize Starch'));

  expect(onSelect).toHaveBeenCalledWith(createProductCard());
});

test('requests nothing while closed', async () => {
  const { api } = await renderSheet(false);

  expect(api.getRequests('GET /products')).toEqual([]);
});
