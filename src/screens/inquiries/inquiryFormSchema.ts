import { z } from 'zod';

import { t } from '../../i18n';
import type { InquiryFormValues } from '../../stores/inquiryDrafts';
import { getBodyError, getMaxLengthError, getSubjectError } from '../../utils/messageRules';

export const INQUIRY_TYPES = ['qa', 'cc'] as const;
const MAX_LOT_NUMBER_LENGTH = 60;

type FormErrors = Partial<Record<keyof InquiryFormValues, string>>;

function getFormSubjectError({ type, subject, productId }: InquiryFormValues): string | undefined {
  if (subject.trim()) return getSubjectError(subject);
  // The server uses the product's name as the subject.
  if (type === 'qa' && productId) return undefined;
  return t(`inquiries.form.errors.subjectRequired.${type}`);
}

function getClaimErrors({ orderId, lotNumber }: InquiryFormValues): FormErrors {
  return orderId
    ? { lotNumber: getMaxLengthError(lotNumber, MAX_LOT_NUMBER_LENGTH) }
    : { orderId: t('inquiries.form.errors.orderRequired') };
}

export const inquiryFormSchema = z.custom<InquiryFormValues>().superRefine((values, context) => {
  const errors: FormErrors = {
    subject: getFormSubjectError(values),
    body: getBodyError(values.body),
    ...(values.type === 'cc' && getClaimErrors(values)),
  };
  for (const [field, message] of Object.entries(errors)) {
    if (message) context.addIssue({ code: 'custom', path: [field], message });
  }
});
