import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { dragRowLeft } from './support/catalog';

async function searchProducts(page: Page, text: string) {
  await page.getByRole('searchbox').fill(text);
}

async function bookmarkFromDetail(page: Page, name: string) {
  await searchProducts(page, name);
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await page.getByRole('button', { name: `Bookmark ${name}` }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Bookmarks', exact: true }).click();
}

test('acceptance 2: filtering by Bakery keeps only products with that tag', async ({ openApp }) => {
  const page = await openApp('customer', '/products');
  await searchProducts(page, 'crème');
  await expect(page.getByRole('heading', { name: '2 products' })).toBeVisible();

  await page.getByRole('button', { name: 'Industry' }).click();
  await page.getByRole('checkbox', { name: 'Bakery 1' }).click();
  await page.getByRole('button', { name: 'Show 1 product' }).click();

  await expect(page.getByText('Crème Pâtissière Base')).toBeVisible();
  await expect(page.getByText('Crème Brûlée Dessert Base')).toBeHidden();
});

test('acceptance 3: a starred product is listed in Bookmarks, and a swipe removes it', async ({
  openApp,
  company,
}) => {
  const page = await openApp(company.customer, '/products');
  await bookmarkFromDetail(page, 'Waxy Maize Starch');
  await expect(page.getByRole('heading', { name: 'Bookmarks' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Waxy Maize Starch/ })).toBeVisible();

  const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await dragRowLeft(page, 'Waxy Maize Starch');
  await page.mouse.up();

  await expect(page.getByText('No bookmarks yet')).toBeVisible();
  expect((await deletion).status()).toBe(204);
});

test('Undo restores a swiped bookmark', async ({ openApp, company }) => {
  const page = await openApp(company.customer, '/products');
  await bookmarkFromDetail(page, 'Waxy Maize Starch');
  await dragRowLeft(page, 'Waxy Maize Starch');
  await page.mouse.up();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: /^Waxy Maize Starch/ })).toBeVisible();
});

for (const { query, expectedName } of [
  { query: 'creme', expectedName: 'Crème Pâtissière Base' },
  { query: '옥수수', expectedName: '옥수수 전분 Fine Grade' },
]) {
  test(`searching for ${query} finds ${expectedName}`, async ({ openApp }) => {
    const page = await openApp('customer', '/products');

    await searchProducts(page, query);

    await expect(page.getByRole('heading', { name: '2 products' })).toBeVisible();
    await expect(page.getByText(expectedName)).toBeVisible();
  });
}

test('scrolling to the end loads the second page', async ({ openApp }) => {
  const page = await openApp('customer', '/products');
  const stars = page.getByRole('button', { name: /bookmark /i });
  await expect(stars).toHaveCount(20);

  await stars.last().scrollIntoViewIfNeeded();

  await expect(stars.nth(20)).toBeAttached();
});
