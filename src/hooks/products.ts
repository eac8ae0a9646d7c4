import {
  keepPreviousData,
  notifyManager,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { useApi } from '../context/ServicesContext';
import {
  fetchProduct,
  fetchProductFacets,
  fetchProducts,
  type Product,
  type ProductCard,
  type ProductFacets,
  type ProductFilters,
  type ProductPage,
} from '../services/api/products';
import { findProductCard, productKeys } from '../services/query/productCache';

const PAGE_SIZE = 20;

interface ProductSearchResult {
  products: ProductCard[];
  totalCount: number;
}

function mergePages({ pages }: InfiniteData<ProductPage>): ProductSearchResult {
  // A product that was added between two requests shifts the pages, which repeats one result.
  const products = new Map(pages.flatMap((page) => page.results).map((card) => [card.id, card]));
  return { products: [...products.values()], totalCount: pages[0]?.totalCount ?? 0 };
}

export function useProductSearch(
  filters: ProductFilters,
  enabled = true,
): UseInfiniteQueryResult<ProductSearchResult> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...productKeys.searches, filters],
    queryFn: ({ pageParam, signal }) => fetchProducts(api, { ...filters, page: pageParam }, signal),
    initialPageParam: 1,
    getNextPageParam: ({ page, totalCount }) => (page * PAGE_SIZE < totalCount ? page + 1 : null),
    select: mergePages,
    placeholderData: keepPreviousData,
    enabled,
  });
}

export function useProductFacets(filters: ProductFilters): UseQueryResult<ProductFacets> {
  const api = useApi();
  return useQuery({
    queryKey: [...productKeys.facets, filters],
    queryFn: ({ signal }) => fetchProductFacets(api, filters, signal),
    placeholderData: keepPreviousData,
  });
}

export function useProduct(productId: string): UseQueryResult<Product> {
  const api = useApi();
  return useQuery({
    queryKey: [...productKeys.details, productId],
    queryFn: ({ signal }) => fetchProduct(api, productId, signal),
  });
}

/** What a cached list holds of the product, to show until its detail has loaded. */
export function useCachedProductCard(productId: string): ProductCard | undefined {
  const queryClient = useQueryClient();
  const subscribe = useCallback(
    (onChange: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
    [queryClient],
  );
  return useSyncExternalStore(subscribe, () => findProductCard(queryClient, productId));
}
