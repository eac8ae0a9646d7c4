import type { Adapters } from '../../adapters';
import { isSignedIn, useSessionStore } from '../../stores/session';
import { restoreUserStores } from '../../stores/userStore';
import type { Me } from '../../types/api';
import { logIn, type Credentials } from '../api/auth';
import type { ApiClient } from '../api/client';
import { fetchTokenOwner } from '../api/me';
import type { ErrorReporter } from '../errorReporter';
import type { QueryPersistence } from '../query/queryPersistence';
import { getAccessKey } from './getAccessKey';
import { revokeSignIn } from './revokeSignIn';
import type { TokenManager } from './tokenManager';
import { loadUser, saveUser } from './userStorage';
import { wipeUserData } from './wipeUserData';

export interface SessionService {
  /** Loads the user, tokens, cache and drafts from the device. Makes no request; runs once. */
  restore(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** Wipes the device at once, online or not. */
  signOut(): Promise<void>;
  /** Ends the sign-in and keeps the user's data for their return. */
  expire(): Promise<void>;
  updateUser(user: Me): Promise<void>;
}

interface SessionServiceOptions {
  adapters: Adapters;
  api: ApiClient;
  tokenManager: TokenManager;
  queryPersistence: QueryPersistence;
  reportError: ErrorReporter;
}

export function createSessionService({
  adapters,
  api,
  tokenManager,
  queryPersistence,
  reportError,
}: SessionServiceOptions): SessionService {
  let restoration: Promise<void> | undefined;

  async function removeSignIn(): Promise<void> {
    useSessionStore.setState({ status: 'signedOut', user: null });
    await Promise.all([tokenManager.endSignIn(), wipeUserData(adapters, queryPersistence)]);
  }

  async function restoreFromDevice(): Promise<void> {
    const [user, hasTokens] = await Promise.all([loadUser(), tokenManager.restoreTokens()]);
    if (!user) {
      // The iOS keychain outlives an uninstall, and the app can be killed during a wipe.
      await removeSignIn();
      return;
    }
    await Promise.all([restoreUserStores(), queryPersistence.restore().catch(reportError)]);
    useSessionStore.setState({ status: hasTokens ? 'signedIn' : 'expired', user });
  }

  return {
    restore() {
      restoration ??= restoreFromDevice().catch((error: unknown) => {
        reportError(error);
        useSessionStore.setState({ status: 'signedOut', user: null });
      });
      return restoration;
    },

    async signIn(credentials) {
      const tokens = await logIn(api, credentials);
      const user = await fetchTokenOwner(api, tokens.access);
      const previousUser = useSessionStore.getState().user;
      if (!previousUser || getAccessKey(previousUser) !== getAccessKey(user)) {
        await wipeUserData(adapters, queryPersistence);
      }
      await saveUser(user);
      await tokenManager.startSignIn(tokens);
      useSessionStore.setState({ status: 'signedIn', user });
    },

    async signOut() {
      const refreshToken = tokenManager.getRefreshToken();
      if (refreshToken) {
        revokeSignIn(api, refreshToken).catch(reportError);
      }
      await removeSignIn();
    },

    async expire() {
      const { user } = useSessionStore.getState();
      if (user) {
        useSessionStore.setState({ status: 'expired', user });
      }
      await tokenManager.endSignIn();
    },

    async updateUser(user) {
      if (isSignedIn()) {
        useSessionStore.setState({ status: 'signedIn', user });
        await saveUser(user);
      }
    },
  };
}
