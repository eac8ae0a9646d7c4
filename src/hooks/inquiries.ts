import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApi, useServices } from '../context/ServicesContext';
import {
  closeInquiry,
  fetchInquiries,
  fetchInquiry,
  fetchInquiryCounts,
  replyToInquiry,
  type ClaimOutcome,
  type Inquiry,
  type InquiryCounts,
  type InquiryReply,
  type InquirySummary,
  type NewInquiry,
} from '../services/api/inquiries';
import { deleteSentDraftFiles } from '../services/files/draftFiles';
import { sendInquiry, type SentInquiry } from '../services/inquiries/sendInquiry';
import { invalidateResource } from '../services/query/invalidateResource';
import {
  completeInquiryDraft,
  getInquiryDraftKey,
  type InquiryDraft,
} from '../stores/inquiryDrafts';
import type { QueryParams, Schemas } from '../types/api';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useCursorQuery, type CursorQueryResult } from './useCursorQuery';

type InquiryFilters = Omit<QueryParams<'/inquiries'>, 'cursor'>;

interface DraftSubmission {
  draft: InquiryDraft;
  attachmentIds: string[];
}

function getDetailKey(inquiryId: string): readonly string[] {
  return ['inquiries', 'detail', inquiryId];
}

function cacheInquiry(queryClient: QueryClient, inquiry: Inquiry): void {
  queryClient.setQueryData(getDetailKey(inquiry.id), inquiry);
  invalidateResource(queryClient, 'inquiry');
}

/** The form keeps the fields of both types; the request has only those of the chosen one. */
function buildNewInquiry({ draft, attachmentIds }: DraftSubmission): NewInquiry {
  const { type, subject, body, productId, lotNumber, ...claimFields } = draft.values;
  return {
    clientId: draft.clientId,
    type,
    subject: subject.trim(),
    body: body.trim(),
    attachmentIds,
    ...(type === 'cc' ? { ...claimFields, lotNumber: lotNumber.trim() } : { productId }),
  };
}

export function useInquiries(filters: InquiryFilters): CursorQueryResult<InquirySummary> {
  const api = useApi();
  return useCursorQuery({
    queryKey: ['inquiries', 'list', filters],
    fetchPage: (cursor, signal) => fetchInquiries(api, { ...filters, cursor }, signal),
  });
}

export function useInquiryCounts(companyId?: string): UseQueryResult<InquiryCounts> {
  const api = useApi();
  return useQuery({
    queryKey: ['inquiries', 'counts', { companyId }],
    queryFn: ({ signal }) => fetchInquiryCounts(api, { companyId }, signal),
  });
}

export function useInquiry(inquiryId: string): UseQueryResult<Inquiry> {
  const api = useApi();
  return useQuery({
    queryKey: getDetailKey(inquiryId),
    queryFn: ({ signal }) => fetchInquiry(api, inquiryId, signal),
  });
}

/** Deletes the draft on success, even when its screen has been closed. */
export function useSendInquiryDraft(): ApiMutation<SentInquiry, DraftSubmission> {
  const services = useServices();
  return useApiMutation({
    mutationFn: (submission: DraftSubmission) =>
      sendInquiry(services.api, buildNewInquiry(submission)),
    onSuccess({ inquiry }, { draft, attachmentIds }) {
      completeInquiryDraft(draft);
      deleteSentDraftFiles(services, getInquiryDraftKey(draft.params), attachmentIds);
      cacheInquiry(services.queryClient, inquiry);
    },
  });
}

interface ReplySubmission {
  reply: InquiryReply;
  /** Runs on success, even when the screen has been closed. */
  clearDraft: () => void;
}

export function useReplyToInquiry(
  inquiryId: string,
): ApiMutation<Schemas['Message'], ReplySubmission> {
  const { api, queryClient } = useServices();
  return useApiMutation({
    mutationFn: ({ reply }: ReplySubmission) => replyToInquiry(api, inquiryId, reply),
    onSuccess(message, { clearDraft }) {
      clearDraft();
      const inquiry = queryClient.getQueryData<Inquiry>(getDetailKey(inquiryId));
      if (!inquiry) return;
      // A change frame can refetch the thread before the response arrives.
      const isCached = inquiry.messages.some(({ id }) => id === message.id);
      const messages = isCached ? inquiry.messages : [...inquiry.messages, message];
      cacheInquiry(queryClient, { ...inquiry, messages });
    },
  });
}

export function useCloseInquiry(
  inquiryId: string,
): ApiMutation<Inquiry, { outcome?: ClaimOutcome }> {
  const { api, queryClient } = useServices();
  return useApiMutation({
    errorDisplay: 'toast',
    mutationFn: ({ outcome }: { outcome?: ClaimOutcome }) => closeInquiry(api, inquiryId, outcome),
    onSuccess: (inquiry) => cacheInquiry(queryClient, inquiry),
    // A refusal means that the cached status is outdated.
    onError: () => invalidateResource(queryClient, 'inquiry'),
  });
}
