import { createPdfFile, fillInquiry, getButton, pickFiles } from '../e2e/support/inquiries';
import { captureScreen, expect, failRequests, goOffline, holdRequests, test } from './support';

const SUBJECT = 'Torn bags on two pallets';
const BODY = 'Six bags arrived torn along the bottom seam. We have set both pallets aside.';

test('question, empty and invalid', async ({ openApp }) => {
  const page = await openApp('customer', '/inquiries/new');
  await expect(getButton(page, 'Send')).toBeVisible();
  await captureScreen(page, 'inquiries/form');

  await getButton(page, 'Send').click();
  await captureScreen(page, 'inquiries/form-invalid');

  await getButton(page, 'Photo').click();
  await captureScreen(page, 'inquiries/form-attach-sheet');
});

test('claim, order required, order picker and details', async ({ openApp }) => {
  const page = await openApp('customer', '/inquiries/new?type=cc');
  await fillInquiry(page, SUBJECT, BODY);
  await pickFiles(page, 'Document', [createPdfFile()]);
  await getButton(page, 'Send').click();
  await captureScreen(page, 'inquiries/form-order-required');

  await getButton(page, /^Order,/).click();
  await captureScreen(page, 'inquiries/form-order-picker');

  await page.getByRole('radio', { name: 'SO-10455' }).click();
  await page.getByRole('textbox', { name: 'Lot number' }).fill('L2612-04');
  await page.getByRole('textbox', { name: 'Lot number' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'inquiries/form-claim-details');
});

test('sample request', async ({ openApp }) => {
  const page = await openApp('customer', '/products');
  await getButton(page, /^Allulose Syrup/).click();
  await getButton(page, 'Request sample').click();
  await expect(getButton(page, 'Send')).toBeVisible();
  await captureScreen(page, 'inquiries/form-sample');
});

test('attachments in each state', async ({ openApp, company }) => {
  const page = await openApp(company.customer, '/inquiries/new');
  await pickFiles(page, 'Document', [
    createPdfFile('Goods receipt and inspection report, Busan plant, 시험성적서 2027-01.pdf'),
    { ...createPdfFile('Photos.docx'), buffer: Buffer.from('plain text') },
  ]);
  await expect(page.getByText('96 KB')).toBeVisible();
  await expect(page.getByRole('alert')).toBeVisible();
  const restore = await failRequests(page, '/attachments');
  await pickFiles(page, 'Document', [createPdfFile('Delivery note.pdf')]);
  await expect(page.getByText('Upload failed')).toBeVisible();
  await restore();
  await holdRequests(page, '/attachments');
  await pickFiles(page, 'Document', [createPdfFile('Lab report.pdf')]);
  await getButton(page, 'Document').scrollIntoViewIfNeeded();
  await captureScreen(page, 'inquiries/form-attachments');
});

test('error and busy', async ({ openApp, company }) => {
  const page = await openApp(company.customer, '/inquiries/new');
  await fillInquiry(page, SUBJECT, BODY);
  await failRequests(page, '/inquiries');
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'inquiries/form-error');

  await holdRequests(page, '/inquiries');
  await getButton(page, 'Send').click();
  await captureScreen(page, 'inquiries/form-busy');
});

test('offline, with long content', async ({ openApp, company }) => {
  const page = await openApp(company.customer, '/inquiries/new');
  await fillInquiry(page, `${SUBJECT}. `.repeat(4), `${BODY}\n`.repeat(50));
  await goOffline(page);
  await getButton(page, 'Send').click();
  await captureScreen(page, 'inquiries/form-offline');
});
