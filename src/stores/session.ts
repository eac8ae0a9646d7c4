import { create } from 'zustand';

import type { Me } from '../types/api';

/** `expired` keeps the user, whose cache and drafts stay on the device until the next sign-in. */
export type SessionState =
  { status: 'restoring' | 'signedOut'; user: null } | { status: 'signedIn' | 'expired'; user: Me };

/** Written only by the session service. */
export const useSessionStore = create<SessionState>(() => ({ status: 'restoring', user: null }));

export function isSignedIn(): boolean {
  return useSessionStore.getState().status === 'signedIn';
}
