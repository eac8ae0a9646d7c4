import type { QueryParams, Schemas } from '../../types/api';
import type { ApiClient } from './client';

export type Product = Schemas['Product'];
export type ProductCard = Schemas['ProductCard'];
export type ProductSummary = Pick<ProductCard, 'id' | 'code' | 'name' | 'form' | 'isArchived'>;
export type ProductPage = Schemas['ProductPage'];
export type ProductFacets = Schemas['ProductFacets'];
export type ProductFilters = QueryParams<'/products/facets'>;

export async function fetchProducts(
  api: ApiClient,
  params: QueryParams<'/products'>,
  signal?: AbortSignal,
): Promise<ProductPage> {
  return (await api.get<ProductPage>('/products', { params, signal })).data;
}

export async function fetchProductFacets(
  api: ApiClient,
  params: ProductFilters,
  signal?: AbortSignal,
): Promise<ProductFacets> {
  return (await api.get<ProductFacets>('/products/facets', { params, signal })).data;
}

export async function fetchProduct(
  api: ApiClient,
  productId: string,
  signal?: AbortSignal,
): Promise<Product> {
  return (await api.get<Product>(`/products/${encodeURIComponent(productId)}`, { signal })).data;
}
