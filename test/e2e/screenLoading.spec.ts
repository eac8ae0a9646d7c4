import type { Page } from '@playwright/test';

import { API_URL, expect, holdRequests, test } from './support';
import { createOrder, getOrderRow, openOrder } from './support/orders';
import { createTrackedShipment } from './support/shipping';

const ANY_PATH = /./;
const STALE_CACHE_AGE_MS = 10 * 60_000;

/** Withholds every response, at a time when the cached data is due for a refetch. */
async function withholdResponses(page: Page) {
  await holdRequests(page, ANY_PATH);
  await page.clock.setSystemTime(Date.now() + STALE_CACHE_AGE_MS);
}

/** Returns a `beforeLoad` that lets one request for `apiPath` through, and withholds all others. */
function allowOneRequest(apiPath: string) {
  return async (page: Page) => {
    await holdRequests(page, ANY_PATH);
    await page.route(
      ({ origin, pathname }) => origin === API_URL && pathname === apiPath,
      (route) => route.continue(),
      { times: 1 },
    );
  };
}

test.describe('with a cache, before any response', () => {
  test('a start shows the Dashboard', async ({ openApp, control, company }) => {
    await createOrder(control, company);
    const page = await openApp(company.customer, '/dashboard');
    const tile = page.getByRole('button', { name: 'Open orders, 1' });
    await expect(tile).toBeVisible();

    await withholdResponses(page);
    await page.reload();

    await expect(tile).toBeVisible();
  });

  test('a return to an order shows its items', async ({ openApp }) => {
    const page = await openApp('customer', '/orders');
    await openOrder(page, 'SO-10482');
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page).toHaveURL('/orders');
    await withholdResponses(page);

    await getOrderRow(page, 'SO-10482').click();

    await expect(page.getByRole('heading', { name: 'Items' })).toBeVisible();
  });
});

test.describe('a first visit, with every other request withheld', () => {
  for (const { path, expectedText } of [
    { path: '/dashboard', expectedText: 'Coming up' },
    { path: '/orders', expectedText: 'SO-10482' },
  ]) {
    test(`${path} needs one round trip`, async ({ openApp }) => {
      const page = await openApp('customer', path, { beforeLoad: allowOneRequest(path) });

      await expect(page.getByText(expectedText)).toBeVisible();
    });
  }

  test('the Calendar needs one round trip', async ({ openApp }) => {
    const page = await openApp('customer', '/calendar', {
      beforeLoad: allowOneRequest('/calendar'),
    });

    await expect(page.getByRole('radio', { name: /meeting|deliver/ }).first()).toBeVisible();
  });

  test('an order needs one round trip', async ({ openApp, control, company }) => {
    const path = `/orders/${(await createOrder(control, company)).id}`;

    const page = await openApp(company.customer, path, { beforeLoad: allowOneRequest(path) });

    await expect(page.getByRole('heading', { name: 'Items' })).toBeVisible();
  });

  test('Live tracking needs one round trip', async ({ openApp, control, company }) => {
    const path = `/shipments/${(await createTrackedShipment(control, company)).shipment.id}`;

    const page = await openApp(company.customer, path, { beforeLoad: allowOneRequest(path) });

    await expect(page.getByTestId('tracking-map')).toBeVisible();
  });
});
