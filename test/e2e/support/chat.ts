import type { Page } from '@playwright/test';

import type { ControlClient, DatabaseRecord } from './controlClient';
import { getButton, getTextField, pickFiles, type PickedTestFile } from './inquiries';

export function getComposer(page: Page) {
  return getTextField(page, 'Message');
}

export async function sendChatMessage(page: Page, text: string) {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
}

/** Attaches `file` in the composer, and waits for its upload. */
export async function attachFile(page: Page, file: PickedTestFile) {
  const upload = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/attachments'),
  );
  await getButton(page, 'Attach a file').click();
  const isImage = file.mimeType.startsWith('image/');
  await pickFiles(page, isImage ? 'Choose photos' : 'Choose a document', [file]);
  await (await upload).finished();
}

/** A gradient of 300 by 200 pixels. */
export async function createPhotoFile(page: Page): Promise<PickedTestFile> {
  const bytes = await page.evaluate(async () => {
    const canvas = new OffscreenCanvas(300, 200);
    const context = canvas.getContext('2d')!;
    const gradient = context.createLinearGradient(0, 0, 0, canvas.height);
    gradient.addColorStop(0, 'skyblue');
    gradient.addColorStop(1, 'wheat');
    context.fillStyle = gradient;
    context.fillRect(0, 0, canvas.width, canvas.height);
    return [...new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer())];
  });
  return { name: 'Pallet.png', mimeType: 'image/png', buffer: Buffer.from(bytes) };
}

/** Accepts the chat socket and answers no frame, so that messages stay in the outbox. */
export function muteChatSocket(page: Page) {
  return page.routeWebSocket(/\/chat\?/, () => {});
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
