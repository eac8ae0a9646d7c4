import type { DownloadRequest, DownloadResult } from '../../adapters/fileStore';
import { useSessionStore } from '../../stores/session';
import { isApiError } from '../api/apiError';
import type { Services } from '../services';

interface AuthorizedDownloadRequest extends Omit<DownloadRequest, 'url' | 'accessToken'> {
  /** Relative to the API's address, such as `/files/attachment/ID?thumbnail=true`. */
  apiPath: string;
}

async function downloadWithToken(
  { adapters, tokenManager }: Pick<Services, 'adapters' | 'tokenManager'>,
  { apiPath, ...request }: AuthorizedDownloadRequest,
  isReplay = false,
): Promise<DownloadResult> {
  const accessToken = await tokenManager.getFreshAccessToken();
  const url = adapters.apiUrl + apiPath;
  const result = await adapters.fileStore.downloadFile({ ...request, url, accessToken });
  if (result.status !== 'httpError' || result.httpStatus !== 401 || isReplay) return result;
  tokenManager.invalidateAccessToken(accessToken);
  return downloadWithToken({ adapters, tokenManager }, { apiPath, ...request }, true);
}

/**
 * Downloads a protected file as the signed-in user. Never rejects, and changes the file at `path`
 * only when the result is `completed`. The end of the sign-in cancels it.
 */
export async function downloadToPath(
  services: Services,
  request: AuthorizedDownloadRequest,
): Promise<DownloadResult> {
  if (request.signal?.aborted) return { status: 'cancelled' };

  const { adapters, connectivity, tokenManager, reportError } = services;
  const signInId = tokenManager.getSignInId();
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  request.signal?.addEventListener('abort', abort);
  const unsubscribe = useSessionStore.subscribe(({ status }) => {
    if (status !== 'signedIn') abort();
  });

  try {
    const result = await downloadWithToken(services, { ...request, signal: controller.signal });
    if (tokenManager.getSignInId() !== signInId) {
      // The file may have been written after the sign-out wiped the device.
      if (result.status === 'completed') await adapters.fileStore.deleteFile(request.path);
      return { status: 'cancelled' };
    }
    if (result.status === 'failed' || result.status === 'timeout') connectivity.checkServer();
    return result;
  } catch (error) {
    reportError(error);
    return { status: isApiError(error, 'cancelled') ? 'cancelled' : 'failed' };
  } finally {
    unsubscribe();
    request.signal?.removeEventListener('abort', abort);
  }
}
