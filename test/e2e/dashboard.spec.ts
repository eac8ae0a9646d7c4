import { expect, signInWithForm, test } from './support';
import { createMeeting } from './support/calendar';

test('acceptance 1: a new customer sees zero counts and the empty prompts', async ({
  page,
  company,
}) => {
  await page.goto('/');

  await signInWithForm(page, company.customer);

  await expect(page.getByRole('button', { name: 'Open orders, 0' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'In transit, 0' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open inquiries, 0' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Unread chats, 0' })).toBeVisible();
  await expect(page.getByText('Nothing scheduled')).toBeVisible();
  await expect(page.getByText('No orders yet')).toBeVisible();
  await expect(page.getByText('No inquiries — ask a question')).toBeVisible();
});

test('a status change appears without a refresh', async ({
  openApp,
  control,
  company,
  createApiClient,
}) => {
  const order = await control.createRecord('orders.factories.OrderFactory', {
    company,
    number: `LIVE-${company.customer_number}`,
    status: 'shipped',
  });
  const managerApi = await createApiClient(company.manager);
  const page = await openApp(company.customer, '/dashboard');
  await expect(page.getByRole('button', { name: 'In transit, 0' })).toBeVisible();

  await managerApi.post(`/orders/${order.id}/status`, { status: 'in_transit' });

  await expect(page.getByRole('button', { name: 'In transit, 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: /is in transit Just now/ })).toBeVisible();
});

test('a cancelled meeting leaves the upcoming events', async ({
  openApp,
  control,
  company,
  createApiClient,
}) => {
  const meeting = await createMeeting(control, company);
  const managerApi = await createApiClient(company.manager);
  const page = await openApp(company.customer, '/dashboard');
  await expect(page.getByText('Quality review')).toBeVisible();

  await managerApi.delete(`/meetings/${meeting.id}`);

  await expect(page.getByText('Nothing scheduled')).toBeVisible();
});

test('a new document downloads from the latest updates', async ({
  openApp,
  control,
  company,
  createApiClient,
}) => {
  const order = await control.createRecord('orders.factories.OrderFactory', { company });
  const managerApi = await createApiClient(company.manager);
  const file = {
    name: 'invoice.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
  };
  await managerApi.send(`/orders/${order.id}/documents`, {
    method: 'POST',
    multipart: { file, name: file.name, kind: 'invoice', title: 'Invoice' },
  });
  const page = await openApp(company.customer, '/dashboard');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Download Invoice' }).click();

  expect((await download).suggestedFilename()).toBe('invoice.pdf');
});
