import type { AuthTokens, TokenStorage } from '../../adapters/tokenStorage';
import { createApiError, hasErrorStatus } from '../api/apiError';
import { getTokenTimes } from './accessToken';

const EXPIRY_MARGIN_MS = 60_000;

export interface TokenManager {
  /** Changes whenever a sign-in starts or ends. */
  getSignInId(): number;
  getRefreshToken(): string | undefined;
  /** Resolves with an access token that is valid for another minute, refreshing when needed. */
  getFreshAccessToken(): Promise<string>;
  /** Reports a token that the server refused, so that the next `getFreshAccessToken` refreshes. */
  invalidateAccessToken(accessToken: string): void;
  /** Resolves with whether tokens were stored. */
  restoreTokens(): Promise<boolean>;
  startSignIn(tokens: AuthTokens): Promise<void>;
  endSignIn(): Promise<void>;
}

interface TokenManagerOptions {
  storage: TokenStorage;
  requestTokens: (refreshToken: string) => Promise<AuthTokens>;
  onRefreshRejected: () => Promise<void>;
}

export function createTokenManager({
  storage,
  requestTokens,
  onRefreshRejected,
}: TokenManagerOptions): TokenManager {
  let signInId = 0;
  let tokens: AuthTokens | null = null;
  let accessExpiresAt = 0;
  let pendingRefresh: Promise<string> | null = null;

  function resetSignIn(): void {
    signInId += 1;
    tokens = null;
    pendingRefresh = null;
  }

  async function saveTokens(newTokens: AuthTokens): Promise<void> {
    // Counting the lifetime from now keeps a wrong device clock from causing a refresh per request.
    const { issuedAt, expiresAt } = getTokenTimes(newTokens.access);
    accessExpiresAt = Date.now() + (expiresAt - issuedAt);
    tokens = newTokens;
    await storage.save(newTokens);
  }

  async function refreshAccessToken(refreshToken: string): Promise<string> {
    const initialSignInId = signInId;
    const [result] = await Promise.allSettled([requestTokens(refreshToken)]);
    if (signInId !== initialSignInId) {
      throw createApiError({ kind: 'cancelled' });
    }
    pendingRefresh = null;
    if (result.status === 'fulfilled') {
      await saveTokens(result.value);
      return result.value.access;
    }
    if (hasErrorStatus(result.reason, 401)) {
      await onRefreshRejected();
      throw createApiError({ kind: 'cancelled' });
    }
    throw result.reason;
  }

  return {
    getSignInId: () => signInId,
    getRefreshToken: () => tokens?.refresh,

    async getFreshAccessToken() {
      if (!tokens) {
        throw createApiError({ kind: 'cancelled' });
      }
      if (Date.now() < accessExpiresAt - EXPIRY_MARGIN_MS) {
        return tokens.access;
      }
      pendingRefresh ??= refreshAccessToken(tokens.refresh);
      return pendingRefresh;
    },

    invalidateAccessToken(accessToken) {
      if (accessToken === tokens?.access) {
        accessExpiresAt = 0;
      }
    },

    async restoreTokens() {
      tokens = await storage.load();
      accessExpiresAt = tokens ? getTokenTimes(tokens.access).expiresAt : 0;
      return tokens !== null;
    },

    async startSignIn(newTokens) {
      resetSignIn();
      await saveTokens(newTokens);
    },

    async endSignIn() {
      resetSignIn();
      await storage.clear();
    },
  };
}
