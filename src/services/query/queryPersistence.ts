import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';

import { isSignedIn } from '../../stores/session';
import type { ErrorReporter } from '../errorReporter';
import { createBoundedStorage, type StorageLimits } from './boundedStorage';
import { QUERY_ROOTS } from './queryRoots';

export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

const KEY_PREFIX = 'query';
const MAX_PERSISTED_PAGE_COUNT = 2;

// Android's AsyncStorage holds 6 MB in all and 2 MB per value, and a code unit takes up to 3 bytes.
const LIMITS: StorageLimits = {
  maxEntryCount: 200,
  maxEntryLength: 300_000,
  maxTotalLength: 1_500_000,
};

export interface QueryPersistence {
  /** Loads the stored queries into the cache. Drops corrupt, expired and outdated entries. */
  restore(): Promise<void>;
  /** Empties the cache in memory and on the device. */
  clear(): Promise<void>;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Keeps the first pages of a paged list, because a refetch requests every restored page in turn. */
function serializeQuery({ state, ...query }: PersistedQuery): string {
  const data = isInfiniteData(state.data)
    ? {
        pages: state.data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: state.data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : state.data;
  return JSON.stringify({ ...query, state: { data, dataUpdatedAt: state.dataUpdatedAt } });
}

function isPersistable(query: Query): boolean {
  return isSignedIn() && QUERY_ROOTS.some((root) => root === query.queryKey[0]);
}

/** Writes each query to the device when its data changes, through a fetch or `setQueryData`. */
export function createQueryPersistence(
  queryClient: QueryClient,
  reportError: ErrorReporter,
): QueryPersistence {
  const storage = createBoundedStorage({ keyPrefix: KEY_PREFIX, ...LIMITS });
  const persister = experimental_createQueryPersister({
    storage,
    prefix: KEY_PREFIX,
    // Response shapes change with the app, so each version discards the previous one's entries.
    buster: Constants.expoConfig?.version,
    maxAge: CACHE_MAX_AGE_MS,
    serialize: serializeQuery,
  });

  queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (!isPersistable(query)) {
      return;
    }
    const actionType = event.type === 'updated' ? event.action.type : undefined;
    const isDataCleared = actionType === 'setState' && query.state.data === undefined;
    if (event.type === 'removed' || isDataCleared) {
      storage.removeItem(`${KEY_PREFIX}-${query.queryHash}`).catch(reportError);
    } else if (actionType === 'success') {
      persister.persistQuery(query).catch(reportError);
    }
  });

  return {
    async restore() {
      await persister.restoreQueries(queryClient);
      // Changes made while the app was closed are unknown, however recent an entry is.
      await queryClient.invalidateQueries({ refetchType: 'none' });
    },

    async clear() {
      queryClient.clear();
      await storage.clear();
    },
  };
}
