import type { CursorPage } from '../../types/api';
import type { ApiClient } from './client';
import type { ProductCard } from './products';

export async function fetchBookmarks(
  api: ApiClient,
  cursor: string | undefined,
  signal?: AbortSignal,
): Promise<CursorPage<ProductCard>> {
  return (await api.get<CursorPage<ProductCard>>('/bookmarks', { params: { cursor }, signal }))
    .data;
}

export async function addBookmark(api: ApiClient, productId: string): Promise<void> {
  await api.put(`/bookmarks/${productId}`);
}

export async function removeBookmark(api: ApiClient, productId: string): Promise<void> {
  await api.delete(`/bookmarks/${productId}`);
}
