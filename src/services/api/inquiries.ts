import type { CursorPage, QueryParams, Schemas } from '../../types/api';
import type { ApiClient } from './client';

export type Inquiry = Schemas['InquiryDetail'];
export type InquirySummary = Schemas['InquirySummary'];
export type InquiryType = Schemas['InquiryType'];
export type InquiryStatus = Schemas['InquiryStatus'];
export type InquiryCounts = Schemas['InquiryCounts'];
export type InquiryReply = Schemas['InquiryReplyRequest'];
export type NewInquiry = Schemas['NewInquiryRequest'];
export type ClaimOutcome = Schemas['ClaimOutcome'];
type Message = Schemas['Message'];

export async function fetchInquiries(
  api: ApiClient,
  params: QueryParams<'/inquiries'>,
  signal?: AbortSignal,
): Promise<CursorPage<InquirySummary>> {
  return (await api.get<CursorPage<InquirySummary>>('/inquiries', { params, signal })).data;
}

export async function fetchInquiryCounts(
  api: ApiClient,
  params: QueryParams<'/inquiries/counts'>,
  signal?: AbortSignal,
): Promise<InquiryCounts> {
  return (await api.get<InquiryCounts>('/inquiries/counts', { params, signal })).data;
}

export async function fetchInquiry(
  api: ApiClient,
  inquiryId: string,
  signal?: AbortSignal,
): Promise<Inquiry> {
  return (await api.get<Inquiry>(`/inquiries/${inquiryId}`, { signal })).data;
}

async function postMessage(
  api: ApiClient,
  inquiryId: string,
  reply: InquiryReply,
): Promise<Message> {
  return (await api.post<Message>(`/inquiries/${inquiryId}/messages`, reply)).data;
}

/**
 * After a lost response, a repeated `clientId` returns what the first attempt stored. Text or files
 * that the user has changed since then are sent as a further message.
 */
async function postUnstoredChanges(
  api: ApiClient,
  inquiryId: string,
  stored: Message,
  { body, attachmentIds = [] }: InquiryReply,
): Promise<Message[]> {
  const newIds = attachmentIds.filter((id) => !stored.attachments.some((file) => file.id === id));
  if (stored.body === body.trim() && newIds.length === 0) return [];
  return [await postMessage(api, inquiryId, { clientId: stored.id, body, attachmentIds: newIds })];
}

export async function createInquiry(api: ApiClient, request: NewInquiry): Promise<Inquiry> {
  const { data: inquiry } = await api.post<Inquiry>('/inquiries', request);
  const [firstMessage] = inquiry.messages;
  if (firstMessage) await postUnstoredChanges(api, inquiry.id, firstMessage, request);
  return inquiry;
}

/** Returns the stored messages that hold `reply`, oldest first. */
export async function replyToInquiry(
  api: ApiClient,
  inquiryId: string,
  reply: InquiryReply,
): Promise<Message[]> {
  const message = await postMessage(api, inquiryId, reply);
  return [message, ...(await postUnstoredChanges(api, inquiryId, message, reply))];
}

/** On a closed claim, changes only the outcome. */
export async function closeInquiry(
  api: ApiClient,
  inquiryId: string,
  outcome?: ClaimOutcome,
): Promise<Inquiry> {
  const change: Schemas['InquiryStatusChangeRequest'] = { status: 'closed', outcome };
  return (await api.post<Inquiry>(`/inquiries/${inquiryId}/status`, change)).data;
}
