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

export async function replyToInquiry(
  api: ApiClient,
  inquiryId: string,
  reply: InquiryReply,
): Promise<Message> {
  return (await api.post<Message>(`/inquiries/${inquiryId}/messages`, reply)).data;
}

/** A repeated `clientId` returns what the first request stored. */
export async function createInquiry(api: ApiClient, request: NewInquiry): Promise<Inquiry> {
  return (await api.post<Inquiry>('/inquiries', request)).data;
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
