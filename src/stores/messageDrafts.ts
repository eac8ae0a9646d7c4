import { createPersistedUserStore } from './userStore';

export interface MessageDraft {
  body: string;
  /** The last attempt to send, whose `clientId` is reused while the content is unchanged. */
  attempt?: { clientId: string; serializedContent: string };
}

/** Keyed by thread. */
export const useMessageDraftStore = createPersistedUserStore<
  Record<string, MessageDraft | undefined>
>('messageDrafts', {});

export function getMessageDraft(draftKey: string): MessageDraft {
  return useMessageDraftStore.getState()[draftKey] ?? { body: '' };
}

export function updateMessageDraft(draftKey: string, changes: Partial<MessageDraft>): void {
  useMessageDraftStore.setState({ [draftKey]: { ...getMessageDraft(draftKey), ...changes } });
}

export function deleteMessageDraft(draftKey: string): void {
  useMessageDraftStore.setState({ [draftKey]: undefined });
}
