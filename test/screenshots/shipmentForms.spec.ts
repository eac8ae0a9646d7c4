import type { Page } from '@playwright/test';

import { chooseDocumentFile, createOrderWithLines, pressButton } from '../e2e/support/shipping';
import { captureScreen, expect, failRequests, goOffline, holdRequests, test } from './support';

let orderPath: string;
let shipmentId: string;

test.beforeEach(async ({ control, company }) => {
  const { order, lines } = await createOrderWithLines(control, company);
  const shipment = await control.createRecord('orders.factories.ShipmentFactory', {
    order,
    carrier_ref: '82-4471',
    destination_name: 'Central plant, receiving dock 14, 221 Noksansandan-ro, Gangseo-gu, Busan',
    destination_lat: 35.1,
    destination_lng: 129.04,
    eta: '2027-01-14',
  });
  await control.createRecord('orders.factories.ShipmentLineFactory', {
    shipment,
    order_line: lines[0],
    lot_number: 'L2612-04',
    best_before: '2028-06-30',
  });
  orderPath = `/orders/${order.id}`;
  shipmentId = shipment.id;
});

for (const formName of ['shipment', 'document']) {
  test(`${formName} form, loading`, async ({ openApp, company }) => {
    const path = `${orderPath}/${formName}`;
    const page = await openApp(company.manager, path, {
      beforeLoad: (page) => holdRequests(page, orderPath),
    });
    await expect(page.getByText(`Add ${formName}`)).toBeVisible();
    await captureScreen(page, `${formName}-form/loading`);
  });

  test(`${formName} form, error`, async ({ openApp, company }) => {
    const path = `${orderPath}/${formName}`;
    const page = await openApp(company.manager, path, {
      beforeLoad: (page) => failRequests(page, orderPath),
    });
    await expect(page.getByText("Couldn't load this")).toBeVisible();
    await captureScreen(page, `${formName}-form/error`);
  });
}

test('shipment form, add', async ({ openApp, company }) => {
  const page = await openApp(company.manager, `${orderPath}/shipment`);
  await expect(page.getByLabel('Carrier reference')).toBeVisible();
  await captureScreen(page, 'shipment-form/content');

  await pressButton(page, 'Remove Citrus Pectin HM');
  await pressButton(page, 'Add another lot of Waxy Maize Starch');
  await page.getByLabel('Quantity of Waxy Maize Starch, lot 2').fill('0');
  await pressButton(page, 'Save shipment');
  await page.getByRole('button', { name: 'Add Citrus Pectin HM' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'shipment-form/validation');

  await page.getByLabel('Quantity of Waxy Maize Starch, lot 2').fill('0.340');
  await pressButton(page, 'Save shipment');
  await captureScreen(page, 'shipment-form/above-ordered');

  await holdRequests(page, `${orderPath}/shipments`);
  await pressButton(page, 'Save anyway');
  await captureScreen(page, 'shipment-form/busy');
});

test('shipment form, correct', async ({ openApp, company }) => {
  const page = await openApp(company.manager, `${orderPath}/shipment?shipmentId=${shipmentId}`);
  await page.getByText(/^Optional. The customer sees/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'shipment-form/correct');

  await goOffline(page);
  await captureScreen(page, 'shipment-form/offline');
});

test.describe('document form', () => {
  let page: Page;

  test.beforeEach(async ({ openApp, company }) => {
    page = await openApp(company.manager, `${orderPath}/document`);
    await expect(page.getByText('Choose a file')).toBeVisible();
  });

  test('empty and validation', async () => {
    await captureScreen(page, 'document-form/empty');

    await pressButton(page, 'Add document');
    await captureScreen(page, 'document-form/validation');
  });

  test('content and busy', async () => {
    await chooseDocumentFile(page, 'CoA L2612-04.pdf');
    await page.getByRole('radio', { name: 'Certificate of analysis' }).click();
    await pressButton(page, /^Lot, /);
    await page.getByRole('radio', { name: /L2612-04/ }).click();
    await captureScreen(page, 'document-form/content');

    await holdRequests(page, `${orderPath}/documents`);
    await pressButton(page, 'Add document');
    await captureScreen(page, 'document-form/busy');
  });

  test('refused file with a long name, and offline', async () => {
    const fileName = 'Commercial_invoice_2027-0114_Harbor_Bakery_Busan_plant_revision_3_signed.pdf';
    await chooseDocumentFile(page, fileName, '<html></html>');
    await page.getByRole('radio', { name: 'Invoice' }).click();
    await pressButton(page, 'Add document');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, 'document-form/refused');

    await goOffline(page);
    await captureScreen(page, 'document-form/offline');
  });
});
