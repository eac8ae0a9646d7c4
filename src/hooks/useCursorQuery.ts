import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { QueryRoot } from '../services/query/queryRoots';
import type { CursorPage } from '../types/api';

interface CursorQueryOptions<Item> {
  queryKey: readonly [QueryRoot, ...unknown[]];
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<CursorPage<Item>>;
  enabled?: boolean;
  /** Shows the previous key's items while a new search or filter loads. */
  keepPreviousItems?: boolean;
}

export type CursorQueryResult<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>(data: InfiniteData<CursorPage<Item>>): Item[] {
  return data.pages.flatMap((page) => page.results);
}

/** Reads a `{results, nextCursor}` list. `data` is the items of all loaded pages. */
export function useCursorQuery<Item>({
  queryKey,
  fetchPage,
  enabled,
  keepPreviousItems = false,
}: CursorQueryOptions<Item>): CursorQueryResult<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages<Item>,
    placeholderData: keepPreviousItems ? keepPreviousData : undefined,
    enabled,
  });
}
