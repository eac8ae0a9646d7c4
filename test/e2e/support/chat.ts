import type { Page } from '@playwright/test';

import type { ControlClient, DatabaseRecord } from './controlClient';

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendChatMessage(page: Page, text: string) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function attachChatDocument(page: Page, name: string) {
  await page.getByRole('button', { name: 'Attach a file' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a document' }).click();
  const upload = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/attachments'),
  );
  const buffer = Buffer.from('%PDF-1.4\n%%EOF\n');
  await (await fileChooser).setFiles({ name, mimeType: 'application/pdf', buffer });
  await (await upload).finished();
}

/** Stores messages in order, without a frame to any open socket. */
export async function createChatMessages(
  control: ControlClient,
  company: DatabaseRecord,
  messages: [author: DatabaseRecord, body: string][],
) {
  for (const [author, body] of messages) {
    await control.createRecord('chat.factories.create_message', { author, company, body });
  }
}
