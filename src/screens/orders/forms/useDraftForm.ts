import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useDiscardGuard } from '../../../containers/useDiscardGuard';
import {
  deleteFormDraft,
  getFormDraft,
  saveFormDraft,
  useFormDraftStore,
} from '../../../stores/formDrafts';

interface DraftForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** True when the form opened with the values of an interrupted visit. */
  isRestored: boolean;
  startOver: () => void;
  /** Stores the draft and returns its `clientId`. Call it before each request. */
  prepareSubmit: () => string;
  /** Deletes the draft and lets the screen close. Call it after a successful request. */
  finish: () => void;
}

/** A form whose edits survive a restart of the app. Leaving it asks before they are discarded. */
export function useDraftForm<Input extends FieldValues, Output>(
  draftKey: string,
  schema: z.ZodType<Output, Input>,
  defaultValues: Input,
): DraftForm<Input, Output> {
  const [restoredDraft, setRestoredDraft] = useState(() => getFormDraft(draftKey));
  const [clientId, setClientId] = useState(() => restoredDraft?.clientId ?? randomUUID());
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: (restoredDraft?.values ?? defaultValues) as DefaultValues<Input>,
  });
  const hasDraft = useFormDraftStore((drafts) => drafts[draftKey] !== undefined);
  const { disableGuard } = useDiscardGuard(hasDraft, () => deleteFormDraft(draftKey));

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true, isDirty: true },
        callback({ values, isDirty }) {
          if (isDirty || getFormDraft(draftKey)) saveFormDraft(draftKey, { clientId, values });
        },
      }),
    [subscribe, draftKey, clientId],
  );

  return {
    form,
    isRestored: restoredDraft !== undefined,
    startOver() {
      form.reset(defaultValues);
      deleteFormDraft(draftKey);
      setRestoredDraft(undefined);
      setClientId(randomUUID());
    },
    prepareSubmit() {
      saveFormDraft(draftKey, { clientId, values: form.getValues() });
      return clientId;
    },
    finish() {
      disableGuard();
      deleteFormDraft(draftKey);
    },
  };
}
