import { onlineManager } from '@tanstack/react-query';

import { isApiError } from '../api/apiError';
import { logOut } from '../api/auth';
import type { ApiClient } from '../api/client';

function waitForReconnection(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = onlineManager.subscribe((isOnline) => {
      if (!isOnline) return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Revokes a sign-in and its push registration on the server, retrying on each reconnection.
 * `refreshToken` still grants access, so it stays in memory only: closing the app ends the retries.
 */
export async function revokeSignIn(api: ApiClient, refreshToken: string): Promise<void> {
  try {
    await logOut(api, refreshToken);
  } catch (error) {
    if (!isApiError(error) || isApiError(error, 'refused')) throw error;
    await waitForReconnection();
    await revokeSignIn(api, refreshToken);
  }
}
