import { createPersistedUserStore } from './userStore';

interface PushState {
  pushToken: string | null;
  hasRequestedPermission: boolean;
  /** Oldest first. The server repeats a notification until its acknowledgement arrives. */
  shownNotificationIds: string[];
}

export const usePushStore = createPersistedUserStore<PushState>('push', {
  pushToken: null,
  hasRequestedPermission: false,
  shownNotificationIds: [],
});
