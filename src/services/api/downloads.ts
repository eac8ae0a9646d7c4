import type { CursorPage, Schemas } from '../../types/api';
import type { ApiClient } from './client';

export type Download = Schemas['Download'];

export async function fetchDownloads(
  api: ApiClient,
  cursor: string | undefined,
  signal?: AbortSignal,
): Promise<CursorPage<Download>> {
  return (await api.get<CursorPage<Download>>('/downloads', { params: { cursor }, signal })).data;
}

export async function fetchWithdrawnDownloads(api: ApiClient): Promise<Schemas['LocalCopy'][]> {
  return (await api.get<Schemas['WithdrawnDownloads']>('/downloads/withdrawn')).data.results;
}

export async function createDownload(
  api: ApiClient,
  body: Schemas['DownloadCreateRequest'],
): Promise<void> {
  await api.post('/downloads', body);
}

export async function updateDownload(
  api: ApiClient,
  downloadId: string,
  body: Schemas['PatchedDownloadUpdateRequest'],
): Promise<void> {
  await api.patch(`/downloads/${downloadId}`, body);
}
