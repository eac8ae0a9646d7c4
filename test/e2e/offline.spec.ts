import { expect, goOffline, goOnline, test } from './support';
import { createOrder, getOrderRow, openOrder } from './support/orders';

const OFFLINE_BANNER = /You're offline · showing data from/;

test('acceptance 10: Orders shows the cached list under the offline banner', async ({
  openApp,
}) => {
  const page = await openApp('customer', '/orders');
  await expect(getOrderRow(page, 'SO-10482')).toBeVisible();

  await goOffline(page);

  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(getOrderRow(page, 'SO-10482')).toBeVisible();
});

test('acceptance 10: after a restart while offline, Orders opens and Download is disabled', async ({
  openApp,
  control,
  company,
}) => {
  const order = await createOrder(control, company);
  await control.createRecord('orders.factories.ShippingDocumentFactory', { order });
  const page = await openApp(company.customer, '/orders');
  await openOrder(page, order.number);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/orders');
  await goOffline(page);

  await page.reload();

  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await openOrder(page, order.number);
  await page.getByRole('button', { name: 'Download Invoice' }).click();
  await expect(page.getByRole('alert')).toContainText("You're offline");
});

test('an order that was never opened shows its list data offline', async ({
  openApp,
  control,
  company,
}) => {
  const order = await createOrder(control, company, { po_number: '4500777' });
  const page = await openApp(company.customer, '/orders');
  await expect(getOrderRow(page, order.number)).toBeVisible();
  await goOffline(page);

  await getOrderRow(page, order.number).click();

  await expect(page.getByText('4500777', { exact: true })).toBeVisible();
});

test('reconnecting loads what changed while offline', async ({ openApp, control, company }) => {
  const page = await openApp(company.customer, '/orders');
  await expect(page.getByText('No orders yet')).toBeVisible();
  await goOffline(page);
  const order = await createOrder(control, company);

  await goOnline(page);

  await expect(getOrderRow(page, order.number)).toBeVisible();
});
