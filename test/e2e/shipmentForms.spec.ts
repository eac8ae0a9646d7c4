import type { Page } from '@playwright/test';

import type { OrderDetail } from '../../src/types/orders';
import { expect, holdRequests, test } from './support';
import { pressAndWaitForFile } from './support/catalog';
import { chooseDocumentFile, createOrderWithLines, pressButton } from './support/shipping';

let page: Page;
let orderPath: string;
let fetchOrder: () => Promise<OrderDetail>;

test.beforeEach(async ({ openApp, createApiClient, control, company }) => {
  const { order } = await createOrderWithLines(control, company);
  const api = await createApiClient(company.manager);
  orderPath = `/orders/${order.id}`;
  fetchOrder = () => api.get<OrderDetail>(orderPath);
  page = await openApp(company.manager, orderPath);
});

test('a shipped quantity of zero gets an inline error and saves nothing', async () => {
  await pressButton(page, 'Add shipment');
  await page.getByLabel('Quantity of Waxy Maize Starch').fill('0');

  await pressButton(page, 'Save shipment');

  await expect(page.getByText('Enter a quantity above zero.')).toBeVisible();
  expect((await fetchOrder()).shipments).toEqual([]);
});

test('a manager ships one item in two lots', async () => {
  await pressButton(page, 'Add shipment');
  await page.getByLabel('Carrier reference').fill('82-4471');
  await pressButton(page, 'Remove Citrus Pectin HM');
  await pressButton(page, 'Add another lot of Waxy Maize Starch');
  await page.getByLabel('Quantity of Waxy Maize Starch, lot 1').fill('7.500');
  await page.getByLabel('Lot number of Waxy Maize Starch, lot 1').fill('L-1');
  await page.getByLabel('Quantity of Waxy Maize Starch, lot 2').fill('5');
  await page.getByLabel('Lot number of Waxy Maize Starch, lot 2').fill('L-2');

  await pressButton(page, 'Save shipment');

  await expect(page.getByRole('button', { name: 'Manage 82-4471' })).toBeVisible();
  expect((await fetchOrder()).shipments[0]?.lines).toMatchObject([
    { quantity: '7.500', lotNumber: 'L-1' },
    { quantity: '5', lotNumber: 'L-2' },
  ]);
});

test('a manager corrects a shipment', async () => {
  await pressButton(page, 'Add shipment');
  await pressButton(page, 'Save shipment');
  await pressButton(page, /^Manage /);
  await pressButton(page, /Correct shipment/);
  await page.getByLabel('Carrier reference').fill('82-4472');

  await pressButton(page, 'Save shipment');

  await expect(page.getByRole('button', { name: 'Manage 82-4472' })).toBeVisible();
});

test('the customer gets an uploaded file under its Korean name', async ({ openApp, company }) => {
  await pressButton(page, 'Add document');
  await chooseDocumentFile(page, '시험성적서 (최종).pdf');
  await page.getByRole('radio', { name: 'Certificate of analysis' }).click();
  await pressButton(page, 'Add document');
  await expect(page.getByRole('button', { name: /^Download Certificate/ })).toBeVisible();

  const customerPage = await openApp(company.customer, orderPath);
  const file = await pressAndWaitForFile(customerPage, 'Download Certificate of analysis');

  expect(file.suggestedFilename()).toBe('시험성적서 (최종).pdf');
});

test('a cancelled upload keeps the file in the form and adds no document', async () => {
  await holdRequests(page, `${orderPath}/documents`);
  await pressButton(page, 'Add document');
  await chooseDocumentFile(page, 'invoice.pdf');
  await page.getByRole('radio', { name: 'Invoice' }).click();
  await pressButton(page, 'Add document');

  await pressButton(page, 'Cancel upload');

  await expect(page.getByRole('button', { name: 'Remove invoice.pdf' })).toBeVisible();
  expect((await fetchOrder()).documents).toEqual([]);
});
