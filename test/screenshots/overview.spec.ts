// The four screens of docs/images/screens.png, from the demo data.
import { openOrder } from '../e2e/support/orders';
import { captureScreen, expect, test } from './support';

test('overview, dashboard and products', async ({ openApp }) => {
  const page = await openApp('customer', '/dashboard');
  await expect(page.getByText('Coming up')).toBeVisible();
  await captureScreen(page, 'overview/1-dashboard');

  await page.getByRole('tab', { name: /Products/ }).click();
  await page.getByRole('searchbox').fill('starch');
  await expect(page.getByText('Waxy Maize Starch', { exact: true })).toBeVisible();
  await page.getByRole('searchbox').blur();
  await captureScreen(page, 'overview/2-products');
});

test('overview, order and tracking', async ({ openApp }) => {
  const page = await openApp('customer', '/orders');
  await openOrder(page, 'SO-10482');
  await captureScreen(page, 'overview/3-order');

  await page.getByRole('button', { name: 'Track', exact: true }).click();
  await expect(page.getByTestId('tracking-map')).toBeVisible();
  await captureScreen(page, 'overview/4-tracking');
});
