import {
  createLongProduct,
  createProductWithFile,
  downloadAndRecord,
} from '../e2e/support/catalog';
import { NOTIFICATIONS_DENIED } from '../e2e/support/deviceStorage';
import {
  captureScreen,
  expect,
  failRequests,
  goOffline,
  goOnline,
  holdRequests,
  test,
} from './support';

const PATH = '/downloads';

test('downloads, empty', async ({ openApp, company }) => {
  const page = await openApp(company.customer, PATH);
  await expect(page.getByText('No downloads yet')).toBeVisible();
  await captureScreen(page, 'downloads/empty');
});

test('downloads, loading', async ({ openApp }) => {
  const page = await openApp('customer', PATH, { beforeLoad: (app) => holdRequests(app, PATH) });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'downloads/loading');
});

test('downloads, error', async ({ openApp }) => {
  const page = await openApp('customer', PATH, { beforeLoad: (app) => failRequests(app, PATH) });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'downloads/error');
});

test('downloads, each row state', async ({ openApp, company, control, createApiClient }) => {
  const api = await createApiClient(company.customer);
  const order = await control.createRecord('orders.factories.OrderFactory', { company });
  const invoice = await control.createRecord('orders.factories.ShippingDocumentFactory', { order });
  const long = await createLongProduct(control);
  const replaced = await createProductWithFile(
    control,
    { name: 'Citrus Fiber' },
    { file_name: 'Safety data sheet.pdf', version: 2 },
  );
  const saved = await createProductWithFile(
    control,
    { name: 'Oat Fiber 300' },
    { file_name: '시험성적서 (최종).pdf' },
  );
  await api.post(PATH, { sourceType: 'tech_file', sourceId: long.file.id });
  await api.post(PATH, { sourceType: 'shipping_doc', sourceId: invoice.id });
  await api.post(PATH, { sourceType: 'tech_file', sourceId: replaced.file.id, version: 1 });
  await api.post(PATH, { sourceType: 'tech_file', sourceId: saved.file.id });
  const managerApi = await createApiClient(company.manager);
  await managerApi.delete(`/orders/${order.id}/documents/${invoice.id}`);
  const page = await openApp(company.customer, PATH, NOTIFICATIONS_DENIED);
  await downloadAndRecord(page, `Download ${saved.file.file_name}`);
  await captureScreen(page, 'downloads/history');

  await goOffline(page);
  await captureScreen(page, 'downloads/offline');

  await goOnline(page);
  await expect(page.getByText(/You're offline/)).toBeHidden();
  const releaseRequests = await holdRequests(page, /^\/files\//);
  await page.getByRole('button', { name: `Download ${replaced.file.file_name}` }).click();
  await captureScreen(page, 'downloads/busy');

  await page.getByRole('button', { name: /^Cancel download/ }).click();
  releaseRequests();
  await failRequests(page, /^\/files\//);
  await page.getByRole('button', { name: `Download ${replaced.file.file_name}` }).click();
  await captureScreen(page, 'downloads/failed');
});
