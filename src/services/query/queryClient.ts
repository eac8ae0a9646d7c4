import { QueryCache, QueryClient } from '@tanstack/react-query';

import { hasErrorStatus, isApiError } from '../api/apiError';
import type { ErrorReporter } from '../errorReporter';
import { showRetryToast } from '../networkToasts';
import { CACHE_MAX_AGE_MS } from './queryPersistence';

const STALE_TIME_MS = 30_000;

/** Repeats a transient failure once. A timeout has already kept the user waiting. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount < 1 && (isApiError(error, 'unreachable') || isApiError(error, 'server'));
}

export function createQueryClient(reportError: ErrorReporter): QueryClient {
  function refetchFailedQueries(): void {
    void queryClient.refetchQueries({
      type: 'active',
      predicate: (query) => query.state.status === 'error',
    });
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        reportError(error);
        if (hasErrorStatus(error, 403, 404)) {
          // The record was deleted or the user lost access to it, so its cached copy goes too.
          query.setState({ data: undefined });
        } else if (isApiError(error, 'timeout') && query.isActive()) {
          showRetryToast(error, refetchFailedQueries);
        }
      },
    }),
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, gcTime: CACHE_MAX_AGE_MS, retry: shouldRetryQuery },
      // A write never waits for the connection, and its variables are not kept after its screen closes.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
