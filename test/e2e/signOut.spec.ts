import type { Page } from '@playwright/test';

import {
  API_URL,
  dropSockets,
  expect,
  goOffline,
  signInWithForm,
  test as baseTest,
} from './support';
import { createProductWithFile, downloadAndRecord } from './support/catalog';
import { attachFile, getComposer, muteChatSocket, sendChatMessage } from './support/chat';
import { readDeviceStorage } from './support/deviceStorage';
import { createPdfFile, fillInquiry, getButton } from './support/inquiries';

const MARKER = 'Confidential';
const EMPTY_STORAGE = { entries: {}, fileUrls: [] };

const test = baseTest.extend<{ usedPage: Page }>({
  // A device with a cached record, a download, two drafts, a draft's file and an unsent message.
  usedPage: async ({ openApp, company, control }, use) => {
    const { product } = await createProductWithFile(control, { name: `${MARKER} blend` });
    const page = await openApp(company.customer, `/products/${product.id}`, {
      beforeLoad: muteChatSocket,
    });
    await downloadAndRecord(page, 'Download Technical data sheet');
    await getButton(page, 'Ask a question').click();
    await fillInquiry(page, `${MARKER} subject`, `${MARKER} question`);
    await page.goto('/chat');
    await sendChatMessage(page, `${MARKER} message`);
    await attachFile(page, createPdfFile(`${MARKER}.pdf`));
    await getComposer(page).fill(`${MARKER} draft`);
    await getButton(page, 'Back').click();
    await getButton(page, 'Profile').click();
    await use(page);
  },
});

async function signOut(page: Page) {
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
}

test('signing out deletes drafts, the outbox, files and the cache', async ({ usedPage }) => {
  await signOut(usedPage);

  await expect.poll(() => readDeviceStorage(usedPage)).toEqual(EMPTY_STORAGE);
});

test('signing out offline deletes the same data', async ({ usedPage }) => {
  await goOffline(usedPage);

  await signOut(usedPage);

  await expect.poll(() => readDeviceStorage(usedPage)).toEqual(EMPTY_STORAGE);
});

test("a colleague's sign-in after expiry deletes the previous user's data", async ({
  usedPage,
  company,
  request,
}) => {
  const { entries } = await readDeviceStorage(usedPage);
  const { refresh } = JSON.parse(entries['standIn.authTokens']);
  await request.post(`${API_URL}/auth/logout`, { data: { refresh } });
  await dropSockets(usedPage);

  await signInWithForm(usedPage, company.colleague);

  await getButton(usedPage, 'Chat').click();
  await expect(usedPage.getByText('No messages yet')).toBeVisible();
  const storage = await readDeviceStorage(usedPage);
  expect(storage.fileUrls).toEqual([]);
  expect(JSON.stringify(storage.entries)).not.toMatch(
    new RegExp(`${MARKER}|${company.customer.id}`),
  );
});
