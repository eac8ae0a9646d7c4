import { useQuery } from '@tanstack/react-query';

import type { NotificationPermission } from '../adapters/localNotifications';
import { useServices } from '../context/ServicesContext';
import { PERMISSION_QUERY_KEY } from '../services/push/pushRegistration';
import { usePushStore } from '../stores/push';

interface NotificationPermissionState {
  /** Undefined until the system has answered. Read again on each return to the foreground. */
  permission: NotificationPermission | undefined;
  openSettings: () => void;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { adapters, reportError } = useServices();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => adapters.localNotifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
  const hasRequested = usePushStore((state) => state.hasRequestedPermission);
  return {
    // Android could prompt again after one refusal, but the app prompts only once.
    permission: permission === 'undetermined' && hasRequested ? 'denied' : permission,
    openSettings: () => void adapters.localNotifications.openSystemSettings().catch(reportError),
  };
}
