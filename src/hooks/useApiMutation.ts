import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useServices } from '../context/ServicesContext';
import { isApiError } from '../services/api/apiError';
import { getErrorMessage } from '../services/api/errorMessage';
import { checkOnline, showRetryToast } from '../services/networkToasts';
import { showErrorToast, type HideToast } from '../utils/toast';

interface ApiMutationOptions<Result, Variables, Context> extends Pick<
  UseMutationOptions<Result, Error, Variables, Context>,
  'mutationKey' | 'onMutate' | 'onSuccess' | 'onError' | 'scope'
> {
  mutationFn: (variables: Variables) => Promise<Result>;
  /** Where a 4xx message appears. `inline` leaves it to the screen, as `errorMessage`. */
  errorDisplay?: 'inline' | 'toast';
  /** Accepts a submit while another is pending, as a toggle needs. Order them with `scope`. */
  allowConcurrent?: boolean;
}

interface SubmitCallbacks<Result> {
  /** Also runs when a Retry from the toast succeeds. Skipped once the component has unmounted. */
  onSuccess?: (result: Result) => void;
  onError?: (error: Error) => void;
}

export interface ApiMutation<Result, Variables = void> {
  /** Shows "You're offline" when offline, and ignores a call while one is pending. Never throws. */
  submit: (variables: Variables, callbacks?: SubmitCallbacks<Result>) => void;
  isPending: boolean;
  isSuccess: boolean;
  /** The variables of the latest submit. */
  variables: Variables | undefined;
  error: Error | null;
  /** The message of a 4xx response. Other failures show a retry toast. */
  errorMessage: string | undefined;
  reset: () => void;
}

/** The app's way to write to the server. Update the cache in `onSuccess`. */
export function useApiMutation<Result, Variables = void, Context = unknown>({
  errorDisplay = 'inline',
  allowConcurrent = false,
  ...options
}: ApiMutationOptions<Result, Variables, Context>): ApiMutation<Result, Variables> {
  const { reportError, tokenManager } = useServices();
  // A ref, because two taps can arrive before `isPending` renders.
  const isSubmitting = useRef(false);
  const mutation = useMutation({
    ...options,
    onError(error, ...details) {
      // A rollback after sign-out would put the previous user's data back into the cache.
      return isApiError(error, 'cancelled') ? undefined : options.onError?.(error, ...details);
    },
  });

  // Retry repeats the failed variables, so its toast ends at the next submit and on unmount.
  const hideRetryToast = useRef<HideToast>(undefined);
  useEffect(() => () => hideRetryToast.current?.(), []);

  function showFailure(error: unknown, retry: () => void): void {
    reportError(error);
    if (isApiError(error, 'refused')) {
      if (errorDisplay === 'toast') {
        showErrorToast(getErrorMessage(error));
      }
    } else if (!isApiError(error, 'cancelled')) {
      hideRetryToast.current = showRetryToast(error, retry);
    }
  }

  function submit(variables: Variables, callbacks?: SubmitCallbacks<Result>): void {
    if ((isSubmitting.current && !allowConcurrent) || !checkOnline()) {
      return;
    }
    const signInId = tokenManager.getSignInId();
    const retry = (): void => {
      if (tokenManager.getSignInId() === signInId) {
        submit(variables, callbacks);
      }
    };
    hideRetryToast.current?.();
    isSubmitting.current = true;
    mutation
      .mutateAsync(variables, {
        onSuccess: (result) => callbacks?.onSuccess?.(result),
        onError: (error) => callbacks?.onError?.(error),
      })
      .catch((error: unknown) => showFailure(error, retry))
      .finally(() => {
        isSubmitting.current = false;
      });
  }

  const { isPending, isSuccess, variables, error, reset } = mutation;
  const errorMessage = isApiError(error, 'refused') ? getErrorMessage(error) : undefined;
  return { submit, isPending, isSuccess, variables, error, errorMessage, reset };
}
