import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

import type { CursorPage, Schemas } from '../../../src/types/api';
import type { ApiClient } from './apiClient';
import type { ControlClient, TestCompany } from './controlClient';

type Inquiry = Schemas['InquiryDetail'];

export interface PickedTestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createInquiry(api: ApiClient, fields: Partial<Schemas['NewInquiryRequest']> = {}) {
  return api.post<Inquiry>('/inquiries', {
    clientId: randomUUID(),
    type: 'qa',
    subject: 'Shelf life after opening',
    body: 'How long does an opened bag keep?',
    ...fields,
  });
}

export function replyToInquiry(api: ApiClient, inquiryId: string, body: string) {
  return api.post(`/inquiries/${inquiryId}/messages`, { clientId: randomUUID(), body });
}

export async function listInquiries(api: ApiClient) {
  return (await api.get<CursorPage<Schemas['InquirySummary']>>('/inquiries')).results;
}

export async function createOrderWithLine(control: ControlClient, company: TestCompany) {
  const order = await control.createRecord<{ number: string }>('orders.factories.OrderFactory', {
    company,
    status: 'confirmed',
  });
  const product = await control.createRecord('catalog.factories.ProductFactory', {
    name: 'Waxy Maize Starch',
    is_archived: true,
  });
  const line = await control.createRecord('orders.factories.OrderLineFactory', { order, product });
  return { order, line };
}

export function createPdfFile(name = 'Receiving report.pdf', sizeBytes = 96 * 1024) {
  const buffer = Buffer.alloc(sizeBytes, ' ');
  buffer.write('%PDF-1.4\n');
  return { name, mimeType: 'application/pdf', buffer };
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function fillInquiry(page: Page, subject: string, body: string) {
  await getTextField(page, 'Subject').fill(subject);
  await getTextField(page, 'Message').fill(body);
}

/** Presses the button that opens a picker, and picks `files` in it. */
export async function pickFiles(
  page: Page,
  buttonName: string,
  files: PickedTestFile[] | string[],
) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(files);
}
