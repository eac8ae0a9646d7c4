import type { Page } from '@playwright/test';

import { createLongProduct, dragRowLeft, pressAndWaitForFile } from '../e2e/support/catalog';
import {
  API_URL,
  captureScreen,
  expect,
  failRequests,
  goOffline,
  holdRequests,
  test,
} from './support';

const DETAIL_PATH = /^\/products\/[\da-f-]{36}$/;

async function openStarchDetail(page: Page) {
  await page.getByRole('searchbox').fill('ST-2140');
  await page.getByRole('button', { name: /^Waxy Maize Starch/ }).click();
  await expect(page.getByRole('heading', { name: 'Waxy Maize Starch' })).toBeVisible();
}

for (const { name, path } of [
  { name: 'search', path: '/products' },
  { name: 'bookmarks', path: '/bookmarks' },
]) {
  test(`${name}, loading`, async ({ openApp }) => {
    const page = await openApp('customer', path, { beforeLoad: (app) => holdRequests(app, path) });
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page, `products/${name}-loading`);
  });

  test(`${name}, error`, async ({ openApp }) => {
    const page = await openApp('customer', path, { beforeLoad: (app) => failRequests(app, path) });
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(page, `products/${name}-error`);
  });

  test(`${name}, content and offline`, async ({ openApp }) => {
    const page = await openApp('customer', path);
    await expect(page.getByRole('button', { name: /bookmark /i }).first()).toBeVisible();
    await captureScreen(page, `products/${name}`);

    await goOffline(page);
    await captureScreen(page, `products/${name}-offline`);
  });
}

test('search, filters', async ({ openApp }) => {
  const page = await openApp('customer', '/products');
  await page.getByRole('searchbox').fill('starch');
  await page.getByRole('button', { name: 'Industry' }).click();
  await page.getByRole('checkbox', { name: /^Bakery/ }).click();
  await page.getByRole('checkbox', { name: /^Dairy/ }).click();
  await captureScreen(page, 'products/filter-industry');

  await page.getByRole('button', { name: /^Show/ }).click();
  await captureScreen(page, 'products/search-filtered');

  await page.getByRole('button', { name: 'Characteristics' }).click();
  await captureScreen(page, 'products/filter-characteristics');
});

test('search, filters loading', async ({ openApp }) => {
  const page = await openApp('customer', '/products', {
    beforeLoad: (app) => holdRequests(app, '/products/facets'),
  });
  await page.getByRole('button', { name: 'Industry' }).click();
  await captureScreen(page, 'products/filter-loading');
});

test('search, no match', async ({ openApp }) => {
  const page = await openApp('customer', '/products');
  await page.getByRole('searchbox').fill('saffron');
  await expect(page.getByText('No products match; clear filters')).toBeVisible();
  await captureScreen(page, 'products/search-no-match');
});

test('search, empty catalog', async ({ openApp }) => {
  const json = { results: [], totalCount: 0, page: 1 };
  const page = await openApp('customer', '/products', {
    beforeLoad: (app) =>
      app.route(
        (url) => url.origin === API_URL && url.pathname === '/products',
        (route) => route.fulfill({ json }),
      ),
  });
  await expect(page.getByText('No products yet')).toBeVisible();
  await captureScreen(page, 'products/search-empty');
});

test('picker, content and no match', async ({ openApp }) => {
  const page = await openApp('customer', '/inquiries/new');
  await page.getByRole('button', { name: /^Product,/ }).click();
  await expect(page.getByRole('radio').first()).toBeVisible();
  await captureScreen(page, 'products/picker');

  await page.getByRole('searchbox').fill('saffron');
  await expect(page.getByRole('radio')).toHaveCount(0);
  await captureScreen(page, 'products/picker-no-match');
});

test('detail, content, busy and offline', async ({ openApp, company }) => {
  const page = await openApp(company.customer, '/products');
  await openStarchDetail(page);
  await page.getByRole('button', { name: 'Bookmark Waxy Maize Starch' }).click();
  await captureScreen(page, 'products/detail');

  await pressAndWaitForFile(page, 'Download Safety data sheet');
  await holdRequests(page, /^\/files\//);
  await page.getByRole('button', { name: 'Download Nutrition values' }).click();
  await captureScreen(page, 'products/detail-busy');

  await page.getByRole('button', { name: 'Cancel download of Nutrition values' }).click();
  await goOffline(page);
  await page.getByRole('button', { name: 'Download Nutrition values' }).click();
  await captureScreen(page, 'products/detail-offline');
});

test('detail, loading', async ({ openApp }) => {
  const page = await openApp('customer', '/products');
  await holdRequests(page, DETAIL_PATH);
  await openStarchDetail(page);
  await captureScreen(page, 'products/detail-loading');
});

test('detail, error', async ({ openApp }) => {
  const page = await openApp('customer', '/products');
  await failRequests(page, DETAIL_PATH);
  await openStarchDetail(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'products/detail-error');
});

test('detail, without files', async ({ openApp, company, control }) => {
  const product = await control.createRecord('catalog.factories.ProductFactory', {
    name: 'Oat Fiber 300',
    is_archived: true,
  });
  const page = await openApp(company.customer, `/products/${product.id}`);
  await expect(page.getByText('No technical files yet')).toBeVisible();
  await captureScreen(page, 'products/detail-empty');
});

test('bookmarks and detail, long content', async ({ openApp, company, control }) => {
  const { product } = await createLongProduct(control);
  await control.createRecord('catalog.factories.BookmarkFactory', {
    product,
    user: company.customer,
  });
  const page = await openApp(company.customer, '/bookmarks');
  await expect(page.getByText(product.name)).toBeVisible();
  await captureScreen(page, 'products/bookmarks-long');

  await page.getByText(product.name).click();
  await expect(page.getByRole('heading', { name: 'Technical files' })).toBeVisible();
  await captureScreen(page, 'products/detail-long');
});

test('bookmarks, swipe and empty', async ({ openApp, company }) => {
  const page = await openApp(company.customer, '/products');
  await page.getByRole('searchbox').fill('ST-2140');
  await page.getByRole('button', { name: 'Bookmark Waxy Maize Starch' }).click();
  await page.getByRole('button', { name: 'Bookmarks', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Bookmarks' })).toBeVisible();
  await dragRowLeft(page, 'Waxy Maize Starch');
  await captureScreen(page, 'products/bookmarks-swipe');

  await page.mouse.up();
  await expect(page.getByText('No bookmarks yet')).toBeVisible();
  await captureScreen(page, 'products/bookmarks-empty');
});
