import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Product, ProductCard } from '../api/products';

type CardPages = InfiniteData<{ results: ProductCard[] }>;

export const productKeys = {
  searches: ['products', 'search'],
  facets: ['products', 'facets'],
  details: ['products', 'detail'],
  bookmarks: ['bookmarks', 'list'],
} as const;

export function findProductCard(
  queryClient: QueryClient,
  productId: string,
): ProductCard | undefined {
  return [productKeys.searches, productKeys.bookmarks]
    .flatMap((queryKey) => queryClient.getQueriesData<CardPages>({ queryKey }))
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.results)
    .find((card) => card.id === productId);
}

function mapResults(
  data: CardPages,
  getResults: (results: ProductCard[], pageIndex: number) => ProductCard[],
): CardPages {
  const pages = data.pages.map((page, index) => ({
    ...page,
    results: getResults(page.results, index),
  }));
  return { ...data, pages };
}

/** Writes a bookmark's state to each cached search, the product's detail and the bookmark list. */
export function setCachedBookmark(
  queryClient: QueryClient,
  product: ProductCard,
  isBookmarked: boolean,
): void {
  const isTarget = (card: ProductCard): boolean => card.id === product.id;

  queryClient.setQueriesData<CardPages>({ queryKey: productKeys.searches }, (data) =>
    // Returning undefined leaves a search without the product as it is, with its age.
    data?.pages.some((page) => page.results.some(isTarget))
      ? mapResults(data, (cards) =>
          cards.map((card) => (isTarget(card) ? { ...card, isBookmarked } : card)),
        )
      : undefined,
  );
  queryClient.setQueryData<Product>(
    [...productKeys.details, product.id],
    (detail) => detail && { ...detail, isBookmarked },
  );
  queryClient.setQueryData<CardPages>(
    productKeys.bookmarks,
    (data) =>
      data &&
      mapResults(data, (cards, pageIndex) => [
        ...(isBookmarked && pageIndex === 0 ? [{ ...product, isBookmarked }] : []),
        ...cards.filter((card) => !isTarget(card)),
      ]),
  );
}
