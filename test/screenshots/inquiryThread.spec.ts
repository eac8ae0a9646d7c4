import {
  createInquiry,
  createPdfFile,
  getButton,
  getTextField,
  pickFiles,
} from '../e2e/support/inquiries';
import { captureScreen, expect, failRequests, goOffline, holdRequests, test } from './support';

const DETAIL_PATH = /^\/inquiries\/[\da-f-]{36}$/;

test('answered question, its close dialog and offline', async ({ openApp }) => {
  const page = await openApp('customer', '/inquiries');
  await getButton(page, /^Allergen statement/).click();
  await expect(getButton(page, 'Close inquiry')).toBeVisible();
  await captureScreen(page, 'inquiries/thread-answered');

  await getButton(page, 'Close inquiry').click();
  await captureScreen(page, 'inquiries/thread-close-dialog');

  await getButton(page, 'Keep open').click();
  await goOffline(page);
  await captureScreen(page, 'inquiries/thread-offline');
});

test('closed claim', async ({ openApp }) => {
  const page = await openApp('customer', '/inquiries');
  await page.getByRole('tab', { name: 'C&C' }).click();
  await getButton(page, /^Delivery was two bags short/).click();
  await expect(page.getByText('Closed with outcome')).toBeVisible();
  await captureScreen(page, 'inquiries/thread-closed');
});

test("manager's open claim, its photo and the outcome sheet", async ({ openApp }) => {
  const page = await openApp('manager', '/inbox');
  await getButton(page, /^Torn bags/).click();
  await expect(page.getByTestId('message-list').getByRole('img').first()).toBeVisible();
  await captureScreen(page, 'inquiries/thread-claim');

  await getButton(page, /^View /).click();
  await captureScreen(page, 'inquiries/image-viewer');

  await getButton(page, 'Close').click();
  await getButton(page, 'Close inquiry').click();
  await page.getByRole('radio', { name: 'Replacement' }).click();
  await captureScreen(page, 'inquiries/thread-outcome');
});

test('loading', async ({ openApp }) => {
  const page = await openApp('customer', '/inquiries');
  await holdRequests(page, DETAIL_PATH);
  await getButton(page, /^Allergen statement/).click();
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreen(page, 'inquiries/thread-loading');
});

test('error', async ({ openApp }) => {
  const page = await openApp('customer', '/inquiries');
  await failRequests(page, DETAIL_PATH);
  await getButton(page, /^Allergen statement/).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'inquiries/thread-error');
});

test('long content and a reply being sent', async ({ openApp, company, createApiClient }) => {
  const { id } = await createInquiry(await createApiClient(company.customer), {
    subject:
      'Viscosity of the pregelatinized starch drops after two weeks in our cold-process vinaigrette at pH 3.2, in all batches',
    body: 'We measured 9,000 mPa·s on day 1 and 4,200 mPa·s on day 14. '.repeat(4),
  });
  const page = await openApp(company.customer, '/inquiries');
  await expect(getButton(page, /^Viscosity/)).toBeVisible();
  await captureScreen(page, 'inquiries/list-long');

  await getButton(page, /^Viscosity/).click();
  await getButton(page, 'Attach a file').click();
  await pickFiles(page, 'Choose a document', [createPdfFile('Viscosity log.pdf')]);
  await expect(page.getByText('96 KB')).toBeVisible();
  await getTextField(page, 'Write a reply').fill('Here is the log.');
  await holdRequests(page, `/inquiries/${id}/messages`);
  await getButton(page, 'Send').click();
  await captureScreen(page, 'inquiries/thread-long-busy');
});
