import { stat } from 'node:fs/promises';

import { expect, failRequests, goOffline, goOnline, test } from './support';
import { createProductWithFile, downloadAndRecord, pressAndWaitForFile } from './support/catalog';
import { stallDownloads } from './support/connectionFaults';
import { readDeviceStorage } from './support/deviceStorage';

const DOWNLOAD_BUTTON = 'Download Technical data sheet';

test('acceptance 4: Download opens the file and adds one history row with its size', async ({
  openApp,
  company,
  control,
}) => {
  const { product, file } = await createProductWithFile(control);
  const page = await openApp(company.customer, `/products/${product.id}`);

  const openedFile = await downloadAndRecord(page, DOWNLOAD_BUTTON);
  await page.goto('/downloads');

  expect((await stat(await openedFile.path())).size).toBe(file.size_bytes);
  await expect(page.getByText(file.file_name)).toHaveCount(1);
  await expect(page.getByText(`${product.name} ${file.size_bytes} B`)).toBeVisible();
});

test('a file named 시험성적서 (최종).pdf keeps its name', async ({ openApp, company, control }) => {
  const fileName = '시험성적서 (최종).pdf';
  const { product } = await createProductWithFile(control, {}, { file_name: fileName });
  const page = await openApp(company.customer, `/products/${product.id}`);

  const openedFile = await downloadAndRecord(page, DOWNLOAD_BUTTON);
  await page.goto('/downloads');

  expect(openedFile.suggestedFilename()).toBe(fileName);
  await expect(page.getByText(fileName)).toBeVisible();
});

test('a failed download leaves no file and no record', async ({ openApp, company, control }) => {
  const { product } = await createProductWithFile(control);
  const page = await openApp(company.customer, `/products/${product.id}`);
  await failRequests(page, /^\/files\//);

  await page.getByRole('button', { name: DOWNLOAD_BUTTON }).click();

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(await readDeviceStorage(page)).toMatchObject({ fileUrls: [] });
  await page.goto('/downloads');
  await expect(page.getByText('No downloads yet')).toBeVisible();
});

test('a download cut by going offline leaves no file and no record', async ({
  openApp,
  company,
  control,
}) => {
  const { product, file } = await createProductWithFile(control);
  const page = await openApp(company.customer, `/products/${product.id}`);
  const closeConnection = await stallDownloads(page, `/files/tech_file/${file.id}`);
  await page.getByRole('button', { name: DOWNLOAD_BUTTON }).click();
  await expect(page.getByText(/^[45]\d%$/)).toBeVisible();

  await goOffline(page);
  closeConnection();

  await expect(page.getByText('Download failed')).toBeVisible();
  expect(await readDeviceStorage(page)).toMatchObject({ fileUrls: [] });
  await goOnline(page);
  await page.goto('/downloads');
  await expect(page.getByText('No downloads yet')).toBeVisible();
});

test('a saved file opens after a restart offline', async ({ openApp, company, control }) => {
  const { product, file } = await createProductWithFile(control);
  const page = await openApp(company.customer, `/products/${product.id}`);
  await downloadAndRecord(page, DOWNLOAD_BUTTON);
  await goOffline(page);
  await page.reload();

  const openedFile = await pressAndWaitForFile(page, 'Open Technical data sheet');

  expect(openedFile.suggestedFilename()).toBe(file.file_name);
});

test('"Download again" restores a deleted copy without a second row', async ({
  openApp,
  company,
  control,
}) => {
  const { product, file } = await createProductWithFile(control);
  const page = await openApp(company.customer, `/products/${product.id}`);
  await downloadAndRecord(page, DOWNLOAD_BUTTON);
  await page.evaluate(() => caches.delete('standIn.files'));
  await page.goto('/downloads');
  await expect(page.getByText('Download again')).toBeVisible();

  await downloadAndRecord(page, `Download ${file.file_name}`);
  await page.reload();

  await expect(page.getByText('Saved on this phone')).toHaveCount(1);
});

test('a download whose history request failed is recorded after a restart', async ({
  openApp,
  company,
  control,
}) => {
  const { product, file } = await createProductWithFile(control);
  const page = await openApp(company.customer, `/products/${product.id}`);
  const restoreRequests = await failRequests(page, '/downloads');
  await downloadAndRecord(page, DOWNLOAD_BUTTON);
  await restoreRequests();

  await page.goto('/downloads');

  await expect(page.getByText(file.file_name)).toHaveCount(1);
});

test('withdrawing a document deletes its local copy', async ({
  openApp,
  company,
  control,
  createApiClient,
}) => {
  const order = await control.createRecord('orders.factories.OrderFactory', { company });
  const document = await control.createRecord('orders.factories.ShippingDocumentFactory', {
    order,
  });
  const customerApi = await createApiClient(company.customer);
  const managerApi = await createApiClient(company.manager);
  await customerApi.post('/downloads', { sourceType: 'shipping_doc', sourceId: document.id });
  const page = await openApp(company.customer, '/downloads');
  await downloadAndRecord(page, 'Download invoice.pdf');

  await managerApi.delete(`/orders/${order.id}/documents/${document.id}`);

  await expect(page.getByText('Withdrawn', { exact: true })).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).toMatchObject({ fileUrls: [] });
});
