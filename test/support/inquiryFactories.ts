import type { PickedFile } from '../../src/adapters/filePicker';
import type { Schemas } from '../../src/types/api';

export function createPickedFile(overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    uri: 'file:///cache/report.pdf',
    name: 'report.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 2048,
    ...overrides,
  };
}

export function createAttachment(
  overrides: Partial<Schemas['Attachment']> = {},
): Schemas['Attachment'] {
  return {
    id: 'attachment-1',
    name: 'report.pdf',
    mime: 'application/pdf',
    sizeBytes: 2048,
    width: null,
    height: null,
    hasThumbnail: false,
    ...overrides,
  };
}

export function createInquiryMessage(
  overrides: Partial<Schemas['Message']> = {},
): Schemas['Message'] {
  return {
    id: 'message-1',
    clientId: 'client-1',
    authorId: 'customer-1',
    author: { id: 'customer-1', name: 'Dana Whitfield', role: 'customer' },
    body: 'How long does it keep?',
    attachments: [],
    at: '2027-01-08T09:00:00Z',
    ...overrides,
  };
}

export function createInquiry(
  overrides: Partial<Schemas['InquiryDetail']> = {},
): Schemas['InquiryDetail'] {
  return {
    id: 'inquiry-1',
    reference: 'Q-1042',
    type: 'qa',
    status: 'open',
    subject: 'Shelf life',
    authorId: 'customer-1',
    companyId: 'company-1',
    companyName: 'Northgate Bakery',
    productId: null,
    productCode: null,
    productName: null,
    orderId: null,
    orderNumber: null,
    outcome: null,
    lastMessagePreview: 'How long does it keep?',
    createdAt: '2027-01-08T09:00:00Z',
    lastReplyAt: '2027-01-08T09:00:00Z',
    waitingSince: '2027-01-08T09:00:00Z',
    category: null,
    orderLineId: null,
    orderLineProductName: null,
    lotNumber: '',
    canClose: false,
    messages: [createInquiryMessage()],
    ...overrides,
  };
}

export function createInquiryCounts(
  overrides: Partial<Schemas['InquiryCounts']> = {},
): Schemas['InquiryCounts'] {
  return {
    qa: { open: 1, answered: 2, closed: 4 },
    cc: { open: 2, answered: 0, closed: 3 },
    ...overrides,
  };
}
