import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useApi, useServices } from '../context/ServicesContext';
import { addBookmark, fetchBookmarks, removeBookmark } from '../services/api/bookmarks';
import type { ProductCard } from '../services/api/products';
import { productKeys, setCachedBookmark } from '../services/query/productCache';
import { useApiMutation } from './useApiMutation';
import { useCursorQuery, type CursorQueryResult } from './useCursorQuery';

const MUTATION_KEY = ['bookmarks'];

interface BookmarkChange {
  product: ProductCard;
  isBookmarked: boolean;
}

export function useBookmarks(): CursorQueryResult<ProductCard> {
  const api = useApi();
  return useCursorQuery({
    queryKey: productKeys.bookmarks,
    fetchPage: (cursor, signal) => fetchBookmarks(api, cursor, signal),
  });
}

/** Returns a function that changes a bookmark on each screen at once, and rolls back on failure. */
export function useSetBookmark(): (product: ProductCard, isBookmarked: boolean) => void {
  const { api, queryClient, reportError } = useServices();

  function refetchAfterLastChange(): void {
    // An earlier refetch would overwrite the optimistic state of the changes still queued.
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 1) return;
    [productKeys.bookmarks, productKeys.searches, productKeys.details].forEach(
      (queryKey) => void queryClient.invalidateQueries({ queryKey }),
    );
  }

  const { submit } = useApiMutation({
    mutationKey: MUTATION_KEY,
    scope: { id: 'bookmarks' },
    allowConcurrent: true,
    errorDisplay: 'toast',
    mutationFn: ({ product, isBookmarked }: BookmarkChange) =>
      (isBookmarked ? addBookmark : removeBookmark)(api, product.id),
    async onMutate({ product, isBookmarked }) {
      impactAsync(ImpactFeedbackStyle.Light).catch(reportError);
      await queryClient.cancelQueries({ queryKey: productKeys.bookmarks });
      setCachedBookmark(queryClient, product, isBookmarked);
    },
    onSuccess: refetchAfterLastChange,
    onError(_error, { product, isBookmarked }) {
      setCachedBookmark(queryClient, product, !isBookmarked);
      refetchAfterLastChange();
    },
  });
  return (product, isBookmarked) => submit({ product, isBookmarked });
}
