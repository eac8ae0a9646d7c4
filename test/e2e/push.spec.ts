import { expect, goOffline, goOnline, test } from './support';
import { confirmStatus, createOrder, getOrderRow, selectStatus } from './support/orders';

const PUSH_TIMEOUT_MS = 30_000;

test('acceptance 5: a status change reaches the customer as a push and in the history', async ({
  openApp,
  control,
  company,
}) => {
  const order = await createOrder(control, company);
  const customerPage = await openApp(company.customer, '/profile');
  const managerPage = await openApp(company.manager, `/orders/${order.id}`);
  await selectStatus(managerPage, 'In production');
  await managerPage.getByLabel('Note for the customer (optional)').fill('Batch starts Monday');

  await confirmStatus(managerPage);

  const toast = customerPage
    .getByRole('alert')
    .filter({ hasText: `${order.number} is in production` });
  await toast.click({ timeout: PUSH_TIMEOUT_MS });
  await expect(customerPage).toHaveURL(`/orders/${order.id}`);
  await expect(customerPage.getByTestId('history-event').first()).toContainText(
    /In production.*Batch starts Monday/,
  );
});

test('the list updates live without notification permission', async ({
  openApp,
  createApiClient,
  control,
  company,
}) => {
  const order = await createOrder(control, company);
  const api = await createApiClient(company.manager);
  const page = await openApp(company.customer, '/orders', {
    storage: { 'standIn.notificationPermission': 'denied' },
  });
  await expect(getOrderRow(page, order.number)).toContainText('Confirmed');

  await api.post(`/orders/${order.id}/status`, { status: 'shipped' });

  await expect(getOrderRow(page, order.number)).toContainText('Shipped');
});

test('a push missed while offline arrives after reconnecting', async ({
  openApp,
  createApiClient,
  control,
  company,
}) => {
  const order = await createOrder(control, company);
  const api = await createApiClient(company.manager);
  const page = await openApp(company.customer, '/profile');
  await expect(page.getByText(company.customer.email)).toBeVisible();
  await goOffline(page);
  await api.post(`/orders/${order.id}/status`, { status: 'shipped' });

  await goOnline(page);

  await expect(page.getByRole('alert')).toContainText(`${order.number} has shipped`);
});

// The mail is sent by a periodic task, and the scheduler runs only with Redis.
if (process.env.REDIS_URL) {
  test('a push that no device acknowledges is sent by mail', async ({
    createApiClient,
    control,
    company,
  }) => {
    const order = await createOrder(control, company);
    const api = await createApiClient(company.manager);

    await api.post(`/orders/${order.id}/status`, { status: 'in_production' });

    const mail = await control.waitForMail(company.customer.email);
    expect(mail.text).toContain(`${order.number} is in production`);
  });
}
