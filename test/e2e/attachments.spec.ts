import { readFile, writeFile } from 'node:fs/promises';

import { expect, test } from './support';
import { pressAndWaitForFile } from './support/catalog';
import { cutNextUpload } from './support/connectionFaults';
import { createPdfFile, fillInquiry, getButton, pickFiles } from './support/inquiries';

test('an attachment survives a reload and opens from the thread byte for byte', async ({
  openApp,
  company,
}) => {
  const file = createPdfFile();
  const page = await openApp(company.customer, '/inquiries/new');
  await fillInquiry(page, 'Receiving report', 'Please see the report.');
  await pickFiles(page, 'Document', [file]);
  await expect(page.getByText('96 KB')).toBeVisible();

  await page.reload();
  await getButton(page, 'Send').click();

  const openedFile = await pressAndWaitForFile(page, `Open ${file.name}`);
  expect((await readFile(await openedFile.path())).equals(file.buffer)).toBe(true);
});

test('an upload cut mid-transfer is sent whole after a retry', async ({ openApp, company }) => {
  const file = createPdfFile('Lab report.pdf', 1024 * 1024);
  const page = await openApp(company.customer, '/inquiries/new');
  await fillInquiry(page, 'Lab report', 'Please see the report.');
  await cutNextUpload(page, '/attachments');
  await pickFiles(page, 'Document', [file]);

  await getButton(page, `Retry upload of ${file.name}`).click();
  await expect(page.getByText('1 MB')).toBeVisible();
  await getButton(page, 'Send').click();

  const openedFile = await pressAndWaitForFile(page, `Open ${file.name}`);
  expect((await readFile(await openedFile.path())).equals(file.buffer)).toBe(true);
});

test("a file of an unsupported type shows the server's reason", async ({ openApp, company }) => {
  const page = await openApp(company.customer, '/inquiries/new');

  await pickFiles(page, 'Document', [{ ...createPdfFile(), buffer: Buffer.from('plain text') }]);

  await expect(page.getByText("This type of file isn't supported.")).toBeVisible();
});

test('the server accepts the largest file that the app accepts', async ({ openApp, company }) => {
  const filePath = test.info().outputPath('Scan.pdf');
  await writeFile(filePath, createPdfFile('Scan.pdf', 10 * 1024 * 1024).buffer);
  const page = await openApp(company.customer, '/inquiries/new');

  await pickFiles(page, 'Document', [filePath]);

  await expect(page.getByText('10 MB', { exact: true })).toBeVisible();
});
