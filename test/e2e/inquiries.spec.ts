import { expect, test } from './support';
import { dropNextResponse } from './support/connectionFaults';
import {
  createInquiry,
  createOrderWithLine,
  fillInquiry,
  getButton,
  getTextField,
  listInquiries,
  replyToInquiry,
} from './support/inquiries';

test('acceptance 8: a claim without an order shows "Order required" and saves nothing', async ({
  openApp,
  company,
  createApiClient,
}) => {
  const page = await openApp(company.customer, '/inquiries');
  await getButton(page, 'New inquiry').click();
  await page.getByRole('tab', { name: 'Complaint or claim' }).click();
  await fillInquiry(page, 'Torn bags', 'Six bags arrived torn.');

  await getButton(page, 'Send').click();

  await expect(page.getByText('Order required')).toBeInViewport();
  expect(await listInquiries(await createApiClient(company.customer))).toEqual([]);
});

test("acceptance 9: a manager's reply turns the question to answered on the customer's list", async ({
  openApp,
  company,
  createApiClient,
}) => {
  await createInquiry(await createApiClient(company.customer));
  const customerPage = await openApp(company.customer, '/inquiries');
  const managerPage = await openApp(company.manager, '/inbox');
  const customerRow = getButton(customerPage, /^Shelf life after opening/);
  await expect(customerRow).toContainText('Open');

  await getButton(managerPage, /^Shelf life after opening/).click();
  await getTextField(managerPage, 'Write a reply').fill('Six months, if resealed.');
  await getButton(managerPage, 'Send').click();

  await expect(customerRow).toContainText('Answered');
});

test('a reply appears in an open thread', async ({ openApp, company, createApiClient }) => {
  const { id } = await createInquiry(await createApiClient(company.customer));
  const page = await openApp(company.customer, `/inquiries/${id}`);
  await expect(page.getByText('How long does an opened bag keep?')).toBeVisible();

  await replyToInquiry(await createApiClient(company.manager), id, 'Six months.');

  await expect(page.getByTestId('message-list').getByText('Six months.')).toBeVisible();
});

test("a claim with its details reaches the manager's inbox", async ({
  openApp,
  company,
  control,
}) => {
  const { order } = await createOrderWithLine(control, company);
  const managerPage = await openApp(company.manager, '/inbox');
  const page = await openApp(company.customer, '/inquiries/new?type=cc');
  await getButton(page, /^Order,/).click();
  await page.getByRole('searchbox').fill(order.number);
  await page.getByRole('radio', { name: order.number }).click();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await fillInquiry(page, 'Torn bags', 'Six bags arrived torn.');
  await getButton(page, /^Affected item,/).click();
  await page.getByRole('radio', { name: 'Waxy Maize Starch' }).click();
  await getTextField(page, 'Lot number').fill('L2612-04');

  await getButton(page, 'Send').click();

  await getButton(managerPage, /^Torn bags/).click();
  await expect(managerPage.getByTestId('message-list')).toContainText(
    /Waxy Maize Starch.*L2612-04/,
  );
});

test('the customer sees the outcome that the manager closes a claim with', async ({
  openApp,
  company,
  control,
  createApiClient,
}) => {
  const { order } = await createOrderWithLine(control, company);
  const api = await createApiClient(company.customer);
  const { id } = await createInquiry(api, { type: 'cc', orderId: order.id });
  const customerPage = await openApp(company.customer, `/inquiries/${id}`);
  const managerPage = await openApp(company.manager, `/inquiries/${id}`);

  await getButton(managerPage, 'Close inquiry').click();
  await managerPage.getByRole('radio', { name: 'Credit' }).click();
  await managerPage.getByRole('dialog').getByRole('button', { name: 'Close inquiry' }).click();

  await expect(customerPage.getByText('Closed with outcome: Credit')).toBeVisible();
});

test("the customer's reply reopens an inquiry that they closed", async ({
  openApp,
  company,
  createApiClient,
}) => {
  const { id, reference } = await createInquiry(await createApiClient(company.customer));
  await replyToInquiry(await createApiClient(company.manager), id, 'Six months.');
  const page = await openApp(company.customer, `/inquiries/${id}`);
  await getButton(page, 'Close inquiry').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close inquiry' }).click();

  await getTextField(page, 'Reply to reopen').fill('And in a cold store?');
  await getButton(page, 'Send').click();

  await expect(page.getByText(`${reference} · Open`)).toBeVisible();
});

test('a draft survives a reload', async ({ openApp, company }) => {
  const page = await openApp(company.customer, '/inquiries/new');
  await fillInquiry(page, 'Halal certificate', 'Is the new one out?');

  await page.reload();

  await expect(getTextField(page, 'Subject')).toHaveValue('Halal certificate');
  await expect(getTextField(page, 'Message')).toHaveValue('Is the new one out?');
});

test('a reply draft survives a reload', async ({ openApp, company, createApiClient }) => {
  const { id } = await createInquiry(await createApiClient(company.customer));
  const page = await openApp(company.customer, `/inquiries/${id}`);
  await getTextField(page, 'Write a reply').fill('One more question');

  await page.reload();

  await expect(getTextField(page, 'Write a reply')).toHaveValue('One more question');
});

test('a lost response, a reload and a second send store one inquiry', async ({
  openApp,
  company,
  createApiClient,
}) => {
  const page = await openApp(company.customer, '/inquiries/new');
  await fillInquiry(page, 'Halal certificate', 'Is the new one out?');
  await dropNextResponse(page, '/inquiries');
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Retry')).toBeVisible();

  await page.reload();
  await getButton(page, 'Send').click();

  await expect(page.getByTestId('message-row')).toHaveCount(1);
  expect(await listInquiries(await createApiClient(company.customer))).toHaveLength(1);
});

test('a subject changed after a lost response reaches the stored inquiry', async ({
  openApp,
  company,
}) => {
  const page = await openApp(company.customer, '/inquiries/new');
  await fillInquiry(page, 'Halal certificate', 'Is the new one out?');
  await dropNextResponse(page, '/inquiries');
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Retry')).toBeVisible();

  await getTextField(page, 'Subject').fill('Kosher certificate');
  await getButton(page, 'Send').click();

  await expect(page.getByTestId('message-row')).toHaveText([
    /Subject: Kosher certificate/,
    /Is the new one out/,
  ]);
});

test('the server accepts the longest subject and message of emoji that the app accepts', async ({
  openApp,
  company,
}) => {
  const page = await openApp(company.customer, '/inquiries/new');
  await fillInquiry(page, ` ${'🌾'.repeat(120)} `, `${'🌾'.repeat(4000)}\n`);

  await getButton(page, 'Send').click();

  await expect(page.getByTestId('message-row')).toHaveCount(1);
});
