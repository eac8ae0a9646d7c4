import type { Page } from '@playwright/test';

import type { CursorPage } from '../../src/types/api';
import type { OrderDetail, OrderSummary } from '../../src/types/orders';
import { API_URL, expect, test, type ApiClient } from './support';
import { createOrderWithLines, pressButton } from './support/shipping';

async function fetchPlacedOrders(api: ApiClient) {
  const { results } = await api.get<CursorPage<OrderSummary>>('/orders?status=received');
  return Promise.all(results.map(({ id }) => api.get<OrderDetail>(`/orders/${id}`)));
}

/** The server stores the next order, and the app receives a gateway's error. */
async function loseNextOrderResponse(page: Page) {
  await page.route(
    `${API_URL}/orders`,
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 502 });
    },
    { times: 1 },
  );
}

test.describe('reorder', () => {
  let page: Page;
  let api: ApiClient;

  test.beforeEach(async ({ openApp, createApiClient, control, company }) => {
    const { order } = await createOrderWithLines(control, company);
    api = await createApiClient(company.customer);
    page = await openApp(company.customer, `/orders/${order.id}`);
    await pressButton(page, 'Reorder');
  });

  test('takes three taps from Order detail and keeps the scale of each quantity', async () => {
    await pressButton(page, 'Review order');
    await pressButton(page, 'Send order');

    await expect(page.getByText(/^Order A-\d+ sent$/)).toBeVisible();
    expect(await fetchPlacedOrders(api)).toMatchObject([
      { shipTo: 'Busan plant', lines: [{ quantity: '12.500' }, { quantity: '40' }] },
    ]);
  });

  test('a double tap on Send leaves one order', async () => {
    await pressButton(page, 'Review order');

    await page.getByRole('button', { name: 'Send order' }).dblclick();

    await expect(page.getByText(/^Order A-\d+ sent$/)).toBeVisible();
    expect(await fetchPlacedOrders(api)).toHaveLength(1);
  });

  test('a retry after a lost response leaves one order', async () => {
    await loseNextOrderResponse(page);
    await pressButton(page, 'Review order');
    await pressButton(page, 'Send order');

    await pressButton(page, 'Retry');

    await expect(page.getByText(/^Order A-\d+ was already sent$/)).toBeVisible();
    expect(await fetchPlacedOrders(api)).toHaveLength(1);
  });

  test('a restart after a lost response leaves one order', async () => {
    await loseNextOrderResponse(page);
    await pressButton(page, 'Review order');
    await pressButton(page, 'Send order');
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

    await page.reload();
    await pressButton(page, 'Review order');
    await pressButton(page, 'Send order');

    await expect(page.getByText(/^Order A-\d+ was already sent$/)).toBeVisible();
    expect(await fetchPlacedOrders(api)).toHaveLength(1);
  });

  test('typed text survives a restart', async () => {
    await page.getByLabel('PO number').fill('4500777');

    await page.reload();

    await expect(page.getByLabel('PO number')).toHaveValue('4500777');
  });
});

test('a new order takes a product from the catalog and a decimal comma', async ({
  openApp,
  createApiClient,
  company,
}) => {
  const page = await openApp(company.customer, '/orders/new');
  await pressButton(page, 'Add product');
  await page.getByRole('searchbox').fill('ST-2140');
  await page.getByRole('radio', { name: /ST-2140/ }).click();
  await page.getByLabel(/^Quantity of/).fill('13,75');

  await pressButton(page, 'Review order');
  await pressButton(page, 'Send order');
  await pressButton(page, 'View order');

  await expect(page.getByRole('button', { name: 'Report a problem' })).toBeVisible();
  expect(await fetchPlacedOrders(await createApiClient(company.customer))).toMatchObject([
    { lines: [{ productCode: 'ST-2140', quantity: '13.75', unit: 'kg' }] },
  ]);
});
