// Each click in a test is one tap, counted from the Dashboard.
import { expect, test } from './support';
import { createOrder, getOrderRow } from './support/orders';

const IN_TRANSIT_ORDER_NUMBER = 'SO-10482';

test('the map of an in-transit order is three taps away', async ({ openApp }) => {
  const page = await openApp('customer', '/dashboard');

  await page.getByRole('button', { name: /^In transit, / }).click();
  await getOrderRow(page, IN_TRANSIT_ORDER_NUMBER).click();
  await page.getByRole('button', { name: 'Track', exact: true }).click();

  await expect(page.getByTestId('tracking-map')).toBeVisible();
});

test("an order's certificate is three taps away", async ({ openApp, control, company }) => {
  const order = await createOrder(control, company);
  await control.createRecord('orders.factories.ShippingDocumentFactory', {
    order,
    kind: 'coa',
    title: 'Certificate of analysis',
    file_name: 'certificate.pdf',
  });
  const page = await openApp(company.customer, '/dashboard');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: /^Open orders, / }).click();
  await getOrderRow(page, order.number).click();
  await page.getByRole('button', { name: 'Download Certificate of analysis' }).click();

  expect((await download).suggestedFilename()).toBe('certificate.pdf');
});

test('a claim form with its order set is three taps away', async ({ openApp }) => {
  const page = await openApp('customer', '/dashboard');

  await page.getByRole('button', { name: /^Open orders, / }).click();
  await getOrderRow(page, IN_TRANSIT_ORDER_NUMBER).click();
  await page.getByRole('button', { name: 'Report a problem' }).click();

  await expect(
    page.getByRole('button', { name: `Order, ${IN_TRANSIT_ORDER_NUMBER}` }),
  ).toBeVisible();
});
