import { randomUUID } from 'expo-crypto';

import type { ApiClient } from '../api/client';
import { createInquiry, replyToInquiry, type Inquiry, type NewInquiry } from '../api/inquiries';
import { describeCorrections } from './describeCorrections';

export interface SentInquiry {
  inquiry: Inquiry;
  /** Whether an earlier request had stored the inquiry, and changes were added as replies. */
  isAmended: boolean;
}

/** Replies with `body` and the files that the thread lacks, unless it already has both. */
async function addMissingReply(
  api: ApiClient,
  inquiry: Inquiry,
  { body, attachmentIds = [] }: Pick<NewInquiry, 'body' | 'attachmentIds'>,
): Promise<Inquiry> {
  const storedIds = inquiry.messages.flatMap(({ attachments }) => attachments.map(({ id }) => id));
  const missingIds = attachmentIds.filter((id) => !storedIds.includes(id));
  const isBodyStored = inquiry.messages.some((message) => message.body === body);
  if (isBodyStored && missingIds.length === 0) return inquiry;

  const reply = { clientId: randomUUID(), body, attachmentIds: missingIds };
  const message = await replyToInquiry(api, inquiry.id, reply);
  return { ...inquiry, messages: [...inquiry.messages, message] };
}

/**
 * After a lost response, the repeated `clientId` returns what the first request stored. A stored
 * inquiry cannot be edited, so whatever the user has changed since then follows as replies.
 */
export async function sendInquiry(api: ApiClient, request: NewInquiry): Promise<SentInquiry> {
  const stored = await createInquiry(api, request);
  let inquiry = await addMissingReply(api, stored, request);
  const corrections = await describeCorrections(api, request, stored);
  if (corrections) inquiry = await addMissingReply(api, inquiry, { body: corrections });
  return { inquiry, isAmended: inquiry !== stored };
}
