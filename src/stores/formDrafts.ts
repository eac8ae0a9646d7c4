import { createPersistedUserStore } from './userStore';

interface FormDraft {
  /** Stored with the values, so that a retry after a restart creates no second record. */
  clientId: string;
  values: object;
}

export const useFormDraftStore = createPersistedUserStore<Partial<Record<string, FormDraft>>>(
  'formDrafts',
  {},
);

export function getFormDraft(draftKey: string): FormDraft | undefined {
  return useFormDraftStore.getState()[draftKey];
}

export function saveFormDraft(draftKey: string, draft: FormDraft): void {
  useFormDraftStore.setState({ [draftKey]: draft });
}

export function deleteFormDraft(draftKey: string): void {
  useFormDraftStore.setState({ [draftKey]: undefined });
}
