import { t } from '../../i18n';
import { isApiError } from './apiError';

/** Returns the cause of a failure in the user's words. */
export function getErrorMessage(error: unknown): string {
  if (isApiError(error, 'refused')) return error.body.message;
  if (isApiError(error, 'unreachable')) return t('common.errors.network');
  if (isApiError(error, 'timeout')) return t('common.errors.timeout');
  if (isApiError(error, 'server')) return t('common.errors.server');
  return t('common.errors.unknown');
}

/** Returns the first validation message of each field, keyed by its dotted path. */
export function getFieldErrors(error: unknown): Record<string, string> {
  const fieldErrors = isApiError(error, 'refused') ? error.body.fieldErrors : undefined;
  return Object.fromEntries(
    Object.entries(fieldErrors ?? {}).map(([field, messages]) => [field, messages[0] ?? '']),
  );
}
