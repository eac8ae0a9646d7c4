import { t } from 'i18next';

import { isApiError } from './apiError';

/** Returns the cause of a failure in the user's words. */
export function getErrorMessage(error: unknown): string {
  if (!isApiError(error)) {
    return t('network:errors.unexpected');
  }
  return error.kind === 'refused' ? error.body.message : t(`network:errors.${error.kind}`);
}

/** Returns the first validation message of each field, keyed by its dotted path. */
export function getFieldErrors(error: unknown): Record<string, string> {
  const fieldErrors = isApiError(error, 'refused') ? error.body.fieldErrors : undefined;
  return Object.fromEntries(
    Object.entries(fieldErrors ?? {}).map(([field, messages]) => [field, messages[0] ?? '']),
  );
}
