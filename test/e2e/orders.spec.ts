import { expect, holdRequests, test } from './support';
import { confirmStatus, createOrder, getOrderRow, openOrder, selectStatus } from './support/orders';

test('acceptance 6: a stale status sheet cannot move a delivered order back', async ({
  openApp,
  createApiClient,
  control,
  company,
}) => {
  const order = await createOrder(control, company, { status: 'received' });
  const api = await createApiClient(company.manager);
  const page = await openApp(company.manager, `/orders/${order.id}`);
  await selectStatus(page, 'Confirmed');
  // Keeps the live update from reaching the open sheet.
  await holdRequests(page, `/orders/${order.id}`);
  await api.post(`/orders/${order.id}/status`, { status: 'delivered' });

  await confirmStatus(page);

  await expect(
    page.getByText("This order is already delivered, so it can't go back to confirmed."),
  ).toBeVisible();
  expect(await api.get(`/orders/${order.id}`)).toMatchObject({ status: 'delivered' });
});

test('acceptance 6: the API answers 409 to a backward status change', async ({
  createApiClient,
  control,
  company,
}) => {
  const order = await createOrder(control, company, { status: 'delivered' });
  const api = await createApiClient(company.manager);

  const response = api.post(`/orders/${order.id}/status`, { status: 'confirmed' });

  await expect(response).rejects.toThrow(/409[\s\S]*invalid_status_transition/);
});

test('search finds an order by its PO number', async ({ openApp, control, company }) => {
  const expectedOrder = await createOrder(control, company, { po_number: '4500777' });
  const otherOrder = await createOrder(control, company);
  const page = await openApp(company.customer, '/orders');
  await expect(getOrderRow(page, otherOrder.number)).toBeVisible();

  await page.getByRole('searchbox').fill('4500777');

  await expect(getOrderRow(page, otherOrder.number)).toBeHidden();
  await expect(getOrderRow(page, expectedOrder.number)).toBeVisible();
});

test('a start date hides older orders', async ({ openApp, control, company }) => {
  const oldOrder = await createOrder(control, company, { order_date: '2025-03-09' });
  const newOrder = await createOrder(control, company, { order_date: '2025-03-10' });
  const page = await openApp(company.customer, '/orders');
  await page.getByRole('button', { name: 'Filter by order date' }).click();
  await page.getByRole('button', { name: 'From, Any date' }).click();
  await page.getByTestId('date-time-input').fill('2025-03-10');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Show orders' }).click();

  await expect(getOrderRow(page, oldOrder.number)).toBeHidden();
  await expect(getOrderRow(page, newOrder.number)).toBeVisible();
});

test('a Dashboard tile clears the filters of an earlier visit', async ({
  openApp,
  control,
  company,
}) => {
  const order = await createOrder(control, company);
  const page = await openApp(company.customer, '/dashboard');
  const tile = page.getByRole('button', { name: 'Open orders, 1' });
  await tile.click();
  await page.getByRole('searchbox').fill('saffron');
  await expect(page.getByText('No matching orders')).toBeVisible();
  await page.getByRole('tab', { name: /Dashboard/ }).click();

  await tile.click();

  await expect(page.getByRole('radio', { name: 'Open' })).toBeChecked();
  await expect(getOrderRow(page, order.number)).toBeVisible();
});

test('"All orders" clears the filters of an earlier visit', async ({ openApp }) => {
  const page = await openApp('customer', '/orders');
  await page.getByRole('radio', { name: 'Delivered' }).click();
  await page.getByRole('tab', { name: /Dashboard/ }).click();

  await page.getByRole('button', { name: 'All orders' }).click();

  await expect(page.getByRole('radio', { name: 'All', exact: true })).toBeChecked();
});

test('switching tabs keeps the search', async ({ openApp }) => {
  const page = await openApp('customer', '/orders?filter=open');
  await page.getByRole('searchbox').fill('starch');
  await page.getByRole('tab', { name: /Dashboard/ }).click();

  await page.getByRole('tab', { name: /Orders/ }).click();

  await expect(page.getByRole('searchbox')).toHaveValue('starch');
});

test('the list shows a new status after going back', async ({ openApp, control, company }) => {
  const order = await createOrder(control, company);
  const page = await openApp(company.manager, '/orders');
  await openOrder(page, order.number);
  await selectStatus(page, 'Shipped');
  await confirmStatus(page);

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getOrderRow(page, order.number).filter({ hasText: 'Shipped' })).toHaveCount(1);
});

test('an ETA change appears in the history with its reason', async ({
  openApp,
  control,
  company,
}) => {
  const order = await createOrder(control, company, { eta: '2040-02-01' });
  const page = await openApp(company.manager, `/orders/${order.id}`);
  await page.getByRole('button', { name: 'Change ETA' }).click();
  await page.getByRole('button', { name: /^Estimated arrival/ }).click();
  await page.getByTestId('date-time-input').fill('2040-02-09');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByLabel('Reason (optional)').fill('Port congestion');

  await page.getByRole('button', { name: 'Update ETA' }).click();

  await expect(page.getByTestId('history-event').first()).toContainText(
    /Arrival moved to Feb 9, 2040.*Port congestion/,
  );
});

for (const { action, expectedEvent } of [
  { action: 'Mark delivered', expectedEvent: 'Shipment delivered' },
  { action: 'Void shipment', expectedEvent: 'Shipment voided' },
]) {
  test(`"${action}" appears in the history`, async ({ openApp, control, company }) => {
    const order = await createOrder(control, company, { status: 'in_transit' });
    await control.createRecord('orders.factories.ShipmentFactory', { order });
    const page = await openApp(company.manager, `/orders/${order.id}`);
    await page.getByRole('button', { name: /^Manage/ }).click();
    await page.getByRole('button', { name: action }).click();

    await page.getByRole('dialog', { name: /\?$/ }).getByRole('button', { name: action }).click();

    await expect(page.getByTestId('history-event').first()).toContainText(expectedEvent);
  });
}

test("a withdrawn document leaves the customer's open screen", async ({
  openApp,
  control,
  company,
}) => {
  const order = await createOrder(control, company);
  await control.createRecord('orders.factories.ShippingDocumentFactory', { order });
  const customerPage = await openApp(company.customer, `/orders/${order.id}`);
  const managerPage = await openApp(company.manager, `/orders/${order.id}`);
  const downloadButton = customerPage.getByRole('button', { name: 'Download Invoice' });
  await expect(downloadButton).toBeVisible();
  await managerPage.getByRole('button', { name: 'Withdraw Invoice' }).click();

  await managerPage.getByRole('button', { name: 'Withdraw', exact: true }).click();

  await expect(downloadButton).toBeHidden();
});

test("a shipment's lot opens its certificate", async ({ openApp, control, company }) => {
  const order = await createOrder(control, company);
  const shipment = await control.createRecord('orders.factories.ShipmentFactory', { order });
  await control.createRecord('orders.factories.ShipmentLineFactory', {
    shipment,
    lot_number: 'L7',
  });
  await control.createRecord('orders.factories.ShippingDocumentFactory', {
    order,
    kind: 'coa',
    lot_number: 'L7',
    file_name: 'coa-L7.pdf',
  });
  const page = await openApp(company.customer, `/orders/${order.id}`);
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Certificate for lot L7' }).click();

  expect((await download).suggestedFilename()).toBe('coa-L7.pdf');
});
