import type { Page } from '@playwright/test';

import { API_URL, dropSockets, expect, signInWithForm, test } from './support';
import { createOrder } from './support/orders';

const PERMISSION_DENIED = { storage: { 'standIn.notificationPermission': 'denied' } };

/** Returns the names and values of everything that the app and its stand-ins have stored. */
function readDeviceStorage(page: Page) {
  return page.evaluate(async () => {
    const files = await (await caches.open('standIn.files')).keys();
    return { entries: { ...localStorage }, fileUrls: files.map((file) => file.url) };
  });
}

test('a denied permission shows the hint', async ({ openApp }) => {
  const page = await openApp('customer', '/profile', PERMISSION_DENIED);

  await expect(page.getByText('Notifications are off')).toBeVisible();
});

test('allowing notifications in the settings removes the hint', async ({ openApp, company }) => {
  const page = await openApp(company.customer, '/profile', PERMISSION_DENIED);
  page.once('dialog', (dialog) => dialog.accept());

  await page.getByText('Open settings').click();

  await expect(page.getByText('Notifications are off')).toBeHidden();
});

for (const { name, field } of [
  { name: 'Orders and deliveries', field: 'notifyOrders' },
  { name: 'Replies and chat', field: 'notifyInquiries' },
]) {
  test(`the "${name}" toggle saves ${field}`, async ({ openApp, createApiClient, company }) => {
    const api = await createApiClient(company.customer);
    const page = await openApp(company.customer, '/profile');

    await page.getByRole('switch', { name }).click();

    await expect.poll(() => api.get('/me')).toMatchObject({ [field]: false });
  });
}

test("a deletion request shows on the user's other devices", async ({ openApp, company }) => {
  const page = await openApp(company.customer, '/profile');
  await page.getByRole('button', { name: 'Request data deletion' }).click();

  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByText('Data deletion requested')).toBeVisible();
  const otherPage = await openApp(company.customer, '/profile');
  await expect(otherPage.getByText('Data deletion requested')).toBeVisible();
});

test('a password chosen on the reset page signs the user in', async ({
  page,
  control,
  company,
}) => {
  const { email } = company.customer;
  const password = 'correct-harbor-starch-7';
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await page.goto((await control.waitForMail(email)).text.match(/http\S+/)![0]);
  await page.getByLabel('New password', { exact: true }).fill(password);
  await page.getByLabel('Repeat password').fill(password);
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByText('Your password is saved')).toBeVisible();
  await page.goto('/');

  await signInWithForm(page, { email, password });

  await expect(page).toHaveURL('/dashboard');
});

test('signing in after expiry returns to the same screen', async ({
  openApp,
  control,
  company,
  request,
}) => {
  const order = await createOrder(control, company);
  const page = await openApp(company.customer, `/orders/${order.id}`);
  const title = page.getByRole('heading', { name: order.number });
  await expect(title).toBeVisible();
  const { refresh } = JSON.parse((await readDeviceStorage(page)).entries['standIn.authTokens']);
  await request.post(`${API_URL}/auth/logout`, { data: { refresh } });
  await dropSockets(page);
  await expect(page.getByText(/Your session has ended/)).toBeVisible();

  await signInWithForm(page, company.customer);

  await expect(title).toBeVisible();
});

test('signing out leaves nothing on the device', async ({ openApp, control, company }) => {
  const order = await createOrder(control, company);
  await control.createRecord('orders.factories.ShippingDocumentFactory', { order });
  const page = await openApp(company.customer, `/orders/${order.id}`);
  await page.getByRole('button', { name: 'Download Invoice' }).click();
  await expect(page.getByRole('button', { name: 'Open Invoice' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => readDeviceStorage(page)).toEqual({ entries: {}, fileUrls: [] });
});
