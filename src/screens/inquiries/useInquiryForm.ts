import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  deleteInquiryDraft,
  findInquiryDraft,
  getInquiryDraftKey,
  saveInquiryDraft,
  type InquiryDraft,
  type InquiryFormValues,
} from '../../stores/inquiryDrafts';
import { inquiryFormSchema } from './inquiryFormSchema';

export type InquiryFormApi = UseFormReturn<InquiryFormValues>;
export type PrefilledText = Pick<InquiryFormValues, 'subject' | 'body'>;

function getInitialValues(params: InquiryDraft['params'], text?: PrefilledText): InquiryFormValues {
  return {
    type: params?.type === 'cc' || (params?.orderId && params.type !== 'qa') ? 'cc' : 'qa',
    productId: params?.productId ?? null,
    orderId: params?.orderId ?? null,
    subject: text?.subject ?? '',
    body: text?.body ?? '',
    category: null,
    orderLineId: null,
    lotNumber: '',
  };
}

/** Starts from the saved draft of `params`, if any, and saves each change. */
export function useInquiryForm(
  params: InquiryDraft['params'],
  text?: PrefilledText,
): InquiryFormApi {
  const draftKey = getInquiryDraftKey(params);
  const initialValues = getInitialValues(params, text);
  const form = useForm<InquiryFormValues>({
    resolver: zodResolver(inquiryFormSchema),
    defaultValues: findInquiryDraft(draftKey)?.values ?? initialValues,
  });

  const saveValues = useEffectEvent((values: InquiryFormValues) => {
    const fields = Object.keys(initialValues) as (keyof InquiryFormValues)[];
    // The choice of a type alone is not worth a draft.
    const isEdited = fields.some((name) => name !== 'type' && values[name] !== initialValues[name]);
    if (isEdited) saveInquiryDraft(params, { ...values });
    else deleteInquiryDraft(draftKey);
  });

  useEffect(() => {
    let previousJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        // The callback also runs without a change, which would restore a sent or discarded draft.
        const json = JSON.stringify(values);
        if (json !== previousJson) saveValues(values);
        previousJson = json;
      },
    });
  }, [form]);

  return form;
}
