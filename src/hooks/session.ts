import { useEffect } from 'react';

import { useApi, useServices } from '../context/ServicesContext';
import { requestPasswordReset, type Credentials } from '../services/api/auth';
import type { Services } from '../services/services';
import { useSessionStore, type SessionState } from '../stores/session';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export function useSession(): SessionState {
  return useSessionStore();
}

export function useSignIn(): ApiMutation<void, Credentials> {
  return useApiMutation({ mutationFn: useServices().session.signIn });
}

export function useSignOut(): () => void {
  const { session, reportError } = useServices();
  return () => void session.signOut().catch(reportError);
}

/** Submits an email address. */
export function useRequestPasswordReset(): ApiMutation<void, string> {
  const api = useApi();
  return useApiMutation({ mutationFn: (email: string) => requestPasswordReset(api, email) });
}

/**
 * Runs `start` while the component is mounted and a user is signed in. `start` returns its stop
 * function, and must keep its identity between renders: declare it at module scope.
 */
export function useSignedInEffect(start: (services: Services) => () => void): void {
  const services = useServices();
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  useEffect(() => (isSignedIn ? start(services) : undefined), [isSignedIn, services, start]);
}
