import type { Page } from '@playwright/test';

import { DESKTOP_VIEWPORT, runListAction, signInToPortal } from './portal/actions';
import { API_URL, expect, getCredentials, test } from './support';

async function addTag(page: Page, fieldName: string, tag: string) {
  await page.locator(`[data-field=${fieldName}]`).getByRole('searchbox').pressSequentially(tag);
  await page.keyboard.press('Enter');
}

async function chooseInOpenSelect(page: Page, text: string) {
  await page.locator('.select2-dropdown').getByRole('searchbox').fill(text);
  await page.getByRole('option', { name: text, exact: true }).click();
}

test.use({ viewport: DESKTOP_VIEWPORT });

test.beforeEach(async ({ page }) => {
  await signInToPortal(page, API_URL, getCredentials('admin'));
});

test('tags and characteristics entered in the portal reach the app', async ({
  page,
  company,
  control,
  createApiClient,
}) => {
  // Archived, so that the catalogue of concurrent tests stays as it is.
  const product = await control.createRecord('catalog.factories.ProductFactory', {
    is_archived: true,
    industries: ['Bakery'],
    characteristics: { Colour: 'White', Moisture: '5%' },
  });
  await page.goto(`${API_URL}/admin/catalog/product/${product.id}/change/`);

  await addTag(page, 'industries', 'Jams, jellies');
  await page.getByRole('button', { name: 'Remove row' }).first().click();
  await page.getByRole('button', { name: 'Add characteristic' }).click();
  await page.getByLabel('Name').last().fill('Origin');
  await page.getByLabel('Value').last().fill('France');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Your changes are saved.')).toBeVisible();

  const api = await createApiClient(company.customer);
  const saved = await api.get<Record<string, unknown>>(`/products/${product.id}`);
  expect([saved.industries, saved.characteristics]).toEqual([
    ['Bakery', 'Jams, jellies'],
    { Moisture: '5%', Origin: 'France' },
  ]);
});

test('a shipment correction keeps the selected item and the new scale', async ({
  page,
  company,
  control,
}) => {
  const order = await control.createRecord('orders.factories.OrderFactory', { company });
  await control.createRecord('orders.factories.ShipmentLineFactory', {
    shipment__order: order,
    order_line__product__is_archived: true,
    quantity: '12.5',
  });
  await page.goto(`${API_URL}/admin/orders/order/${order.id}/change/`);

  await page.getByRole('link', { name: 'Correct' }).last().click();
  await page.getByLabel('Quantity').fill('12.50');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('cell', { name: '12.50 t' })).toBeVisible();
});

test('selected companies get a new account manager', async ({ page, company, control }) => {
  const name = `Successor ${company.customer_number}`;
  await control.createRecord('accounts.factories.ManagerFactory', { name });
  await page.goto(`${API_URL}/admin/accounts/company/?q=${company.customer_number}`);

  await runListAction(page, company.customer_number, 'Assign an account manager');
  await page.locator('.select2-selection').click();
  await chooseInOpenSelect(page, name);
  await page.getByRole('button', { name: 'Assign manager' }).click();

  await expect(page.getByRole('row', { name: company.customer_number })).toContainText(name);
});

test('the filter form applies a status while the company is empty', async ({ page }) => {
  await page.goto(`${API_URL}/admin/orders/order/?status=cancelled`);

  await page.getByText('Filters').first().click();
  await page.getByRole('button', { name: 'Apply filters' }).click();

  await expect(page).toHaveURL(/status=cancelled/);
  await expect(page.locator('#result_list .portal-pill').first()).toHaveText('Cancelled');
});

test('the portal loads nothing from another host', async ({ page }) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await page.goto(`${API_URL}/admin/catalog/product/add/`, { waitUntil: 'networkidle' });

  expect([...origins]).toEqual([API_URL]);
});
