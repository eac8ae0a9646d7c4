import { getButton } from '../e2e/support/inquiries';
import { captureScreen, expect, failRequests, goOffline, holdRequests, test } from './support';

const LISTS = [
  { name: 'list', account: 'customer', path: '/inquiries', row: /^Allergen statement/ },
  { name: 'inbox', account: 'manager', path: '/inbox', row: /^Torn bags/ },
] as const;

for (const { name, account, path, row } of LISTS) {
  test(`${name}, content and offline`, async ({ openApp }) => {
    const page = await openApp(account, path);
    await expect(getButton(page, row)).toBeVisible();
    await captureScreen(page, `inquiries/${name}`);

    await goOffline(page);
    await captureScreen(page, `inquiries/${name}-offline`);
  });

  test(`${name}, loading`, async ({ openApp }) => {
    const page = await openApp(account, path, {
      beforeLoad: (page) => holdRequests(page, /^\/inquiries/),
    });
    await expect(page.getByLabel('Loading')).toBeVisible();
    await captureScreen(page, `inquiries/${name}-loading`);
  });

  test(`${name}, error`, async ({ openApp }) => {
    const page = await openApp(account, path, {
      beforeLoad: (page) => failRequests(page, /^\/inquiries/),
    });
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, `inquiries/${name}-error`);
  });
}

test('list, claims and a draft', async ({ openApp }) => {
  const page = await openApp('customer', '/inquiries/new');
  await page.getByRole('textbox', { name: 'Subject' }).fill('Kosher certificate');
  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Inquiries' }).click();
  await page.getByRole('tab', { name: 'C&C' }).click();
  await expect(getButton(page, /^Torn bags/)).toBeVisible();
  await captureScreen(page, 'inquiries/list-claims');
});

test('list, empty', async ({ openApp, company }) => {
  const page = await openApp(company.customer, '/inquiries');
  await expect(getButton(page, 'Ask a question')).toBeVisible();
  await captureScreen(page, 'inquiries/list-empty');
});

test('list, no match', async ({ openApp, company, control }) => {
  await control.createRecord('inquiries.factories.InquiryFactory', { company, status: 'closed' });
  const page = await openApp(company.customer, '/inquiries?filter=open');
  await expect(getButton(page, 'Clear filters')).toBeVisible();
  await captureScreen(page, 'inquiries/list-no-match');
});

test('inbox, empty', async ({ openApp, company }) => {
  const page = await openApp(company.manager, '/inbox');
  await expect(page.getByText("You're all caught up")).toBeVisible();
  await captureScreen(page, 'inquiries/inbox-empty');
});

test('inbox, no match', async ({ openApp }) => {
  const page = await openApp('manager', '/inbox');
  await page.getByRole('radio', { name: 'Closed' }).click();
  await getButton(page, 'Company').click();
  await page.getByRole('radio', { name: 'Orchard Drinks' }).click();
  await expect(getButton(page, 'Clear filters')).toBeVisible();
  await captureScreen(page, 'inquiries/inbox-no-match');
});
