import { MAX_UPLOAD_BYTES } from '../constants/attachments';
import { t } from '../i18n';

export const MAX_BODY_LENGTH = 4000;
const MIN_SUBJECT_LENGTH = 3;
export const MAX_SUBJECT_LENGTH = 120;

/** Counts code points after trimming, as the server does. `String.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

export function getMaxLengthError(text: string, maxLength: number): string | undefined {
  return countCharacters(text) > maxLength
    ? t('attachments.rules.tooLong', { maxLength })
    : undefined;
}

/** A message needs text even when it has attachments. */
export function getBodyError(body: string): string | undefined {
  return countCharacters(body) === 0
    ? t('attachments.rules.bodyRequired')
    : getMaxLengthError(body, MAX_BODY_LENGTH);
}

export function getSubjectError(subject: string): string | undefined {
  return countCharacters(subject) < MIN_SUBJECT_LENGTH
    ? t('attachments.rules.tooShort', { minLength: MIN_SUBJECT_LENGTH })
    : getMaxLengthError(subject, MAX_SUBJECT_LENGTH);
}

export function getFileSizeError(sizeBytes: number): string | undefined {
  if (sizeBytes === 0) return t('attachments.rules.fileEmpty');
  return sizeBytes > MAX_UPLOAD_BYTES ? t('attachments.rules.fileTooLarge') : undefined;
}
