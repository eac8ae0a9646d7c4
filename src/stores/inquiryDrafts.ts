import { randomUUID } from 'expo-crypto';

import type { Schemas } from '../types/api';
import type { RootStackParamList } from '../types/navigation';
import { createPersistedUserStore } from './userStore';

export interface InquiryFormValues {
  type: Schemas['InquiryType'];
  productId: string | null;
  orderId: string | null;
  subject: string;
  body: string;
  category: Schemas['ClaimCategory'] | null;
  orderLineId: string | null;
  lotNumber: string;
}

export interface InquiryDraft {
  /** The route params that open this draft. */
  params: RootStackParamList['NewInquiry'];
  /** Stays the same until the inquiry is stored, so that a repeated send stores one. */
  clientId: string;
  values: InquiryFormValues;
}

/** The most recently edited draft is last. */
export const useInquiryDraftStore = createPersistedUserStore('inquiryDrafts', {
  drafts: [] as InquiryDraft[],
});

/** Each entry point has its own draft, so that a prefilled form never replaces another one. */
export function getInquiryDraftKey(params: InquiryDraft['params']): string {
  if (params?.orderId) return `newInquiry:order:${params.orderId}`;
  if (!params?.productId) return 'newInquiry:blank';
  return `newInquiry:${params.isSampleRequest ? 'sample' : 'product'}:${params.productId}`;
}

export function findInquiryDraft(
  draftKey: string,
  { drafts } = useInquiryDraftStore.getState(),
): InquiryDraft | undefined {
  return drafts.find(({ params }) => getInquiryDraftKey(params) === draftKey);
}

function getOtherDrafts(draftKey: string): InquiryDraft[] {
  const { drafts } = useInquiryDraftStore.getState();
  return drafts.filter(({ params }) => getInquiryDraftKey(params) !== draftKey);
}

export function saveInquiryDraft(
  params: InquiryDraft['params'],
  values: InquiryFormValues,
): InquiryDraft {
  const draftKey = getInquiryDraftKey(params);
  const draft = { params, values, clientId: findInquiryDraft(draftKey)?.clientId ?? randomUUID() };
  useInquiryDraftStore.setState({ drafts: [...getOtherDrafts(draftKey), draft] });
  return draft;
}

export function deleteInquiryDraft(draftKey: string): void {
  useInquiryDraftStore.setState({ drafts: getOtherDrafts(draftKey) });
}

/** Edits made after `sentDraft` was submitted remain as a new draft, with a new `clientId`. */
export function completeInquiryDraft(sentDraft: InquiryDraft): void {
  const draftKey = getInquiryDraftKey(sentDraft.params);
  const draft = findInquiryDraft(draftKey);
  if (draft?.clientId !== sentDraft.clientId) return;
  deleteInquiryDraft(draftKey);
  const isEdited = JSON.stringify(draft.values) !== JSON.stringify(sentDraft.values);
  if (isEdited) saveInquiryDraft(draft.params, draft.values);
}
