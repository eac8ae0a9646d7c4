import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { isApiError } from '../services/api/apiError';
import { getErrorMessage, getFieldErrors } from '../services/api/errorMessage';

/**
 * Puts each `fieldErrors` message of a 4xx response on the form field with the same dotted path.
 * Any other 4xx message becomes `formState.errors.root`. `fieldNames` maps API paths to form paths.
 */
export function setServerErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  fieldNames: Record<string, FieldPath<Values>> = {},
): void {
  if (!isApiError(error, 'refused')) return;

  const fieldErrors = Object.entries(getFieldErrors(error));
  if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });

  for (const [apiPath, message] of fieldErrors) {
    const name = fieldNames[apiPath] ?? (apiPath as FieldPath<Values>);
    const isFormField = get(form.getValues(), name) !== undefined;
    form.setError(isFormField ? name : 'root', { message });
  }
}
