import type { Page } from '@playwright/test';

import { createOrderWithLines, pressButton } from '../e2e/support/shipping';
import { captureScreen, expect, failRequests, goOffline, holdRequests, test } from './support';

const ORDER_PATH = /^\/orders\/.+/;

test('new order', async ({ openApp, company }) => {
  const page = await openApp(company.customer, '/orders/new');
  await expect(page.getByText('What would you like to order?')).toBeVisible();
  await captureScreen(page, 'order-form/empty');

  await pressButton(page, 'Review order');
  await captureScreen(page, 'order-form/empty-validation');

  await pressButton(page, 'Add product');
  await expect(page.getByRole('radio').first()).toBeVisible();
  await captureScreen(page, 'order-form/product-picker');
});

test('reorder, loading', async ({ openApp, control, company }) => {
  const { order } = await createOrderWithLines(control, company);
  const path = `/orders/new?sourceOrderId=${order.id}`;
  const page = await openApp(company.customer, path, {
    beforeLoad: (page) => holdRequests(page, ORDER_PATH),
  });
  await expect(page.getByText('Reorder')).toBeVisible();
  await captureScreen(page, 'order-form/loading');
});

test('reorder, error', async ({ openApp, control, company }) => {
  const { order } = await createOrderWithLines(control, company);
  const path = `/orders/new?sourceOrderId=${order.id}`;
  const page = await openApp(company.customer, path, {
    beforeLoad: (page) => failRequests(page, ORDER_PATH),
  });
  await expect(page.getByText("Couldn't load this")).toBeVisible();
  await captureScreen(page, 'order-form/error');
});

test('reorder, archived product and long content', async ({ openApp, control, company }) => {
  const product = await control.createRecord('catalog.factories.ProductFactory', {
    name: 'Native Potato Starch',
    is_archived: true,
  });
  const longLine = {
    product_name:
      'Organic pregelatinized hydroxypropyl distarch phosphate from waxy maize, agglomerated, cold-water swelling, fine grade',
    quantity: '123456789.125',
    unit: 'drum',
  };
  const shipTo = 'Central plant, receiving dock 14, 221 Noksansandan-ro, Gangseo-gu, Busan';
  const { order } = await createOrderWithLines(control, company, { ship_to: shipTo }, [
    { product },
    longLine,
  ]);
  const page = await openApp(company.customer, `/orders/new?sourceOrderId=${order.id}`);
  await expect(page.getByText(/^No longer available/)).toBeVisible();
  await captureScreen(page, 'order-form/archived');

  await pressButton(page, 'Remove Native Potato Starch');
  await pressButton(page, 'Review order');
  await captureScreen(page, 'order-form/review-long-content');
});

test.describe('reorder', () => {
  let page: Page;

  test.beforeEach(async ({ openApp, control, company }) => {
    const { order } = await createOrderWithLines(control, company);
    page = await openApp(company.customer, `/orders/new?sourceOrderId=${order.id}`);
    await expect(page.getByLabel('PO number')).toBeVisible();
  });

  test('content, review, busy and sent', async () => {
    await captureScreen(page, 'order-form/content');

    await page.getByLabel('PO number').fill('4500188');
    await pressButton(page, 'Review order');
    await captureScreen(page, 'order-form/review');

    const releaseRequests = await holdRequests(page, '/orders');
    await pressButton(page, 'Send order');
    await captureScreen(page, 'order-form/busy');

    releaseRequests();
    await expect(page.getByRole('button', { name: 'View order', exact: true })).toBeVisible();
    await captureScreen(page, 'order-form/sent');
  });

  test('validation and restored draft', async () => {
    await page.getByLabel('Quantity of Waxy Maize Starch').fill('1,250');
    await page.getByLabel('Quantity of Citrus Pectin HM').fill('0');
    await pressButton(page, 'Review order');
    await captureScreen(page, 'order-form/validation');

    await page.reload();
    await expect(page.getByRole('button', { name: 'Start over' })).toBeVisible();
    await captureScreen(page, 'order-form/restored');
  });

  test('failed send and offline', async () => {
    await failRequests(page, '/orders');
    await pressButton(page, 'Review order');
    await pressButton(page, 'Send order');
    await captureScreen(page, 'order-form/send-error');

    await goOffline(page);
    await pressButton(page, 'Send order');
    await captureScreen(page, 'order-form/offline');
  });
});
