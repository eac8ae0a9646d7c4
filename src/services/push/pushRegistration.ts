import { randomUUID } from 'expo-crypto';

import { usePushStore } from '../../stores/push';
import type { Services } from '../services';

export const PERMISSION_QUERY_KEY = ['notificationPermission'] as const;

/** Prompts once per user, and resolves with whether it did. Later changes go through the settings. */
export async function requestPermissionOnce({ adapters, queryClient }: Services): Promise<boolean> {
  const permission = await adapters.localNotifications.getPermission();
  if (permission !== 'undetermined' || usePushStore.getState().hasRequestedPermission) {
    return false;
  }
  usePushStore.setState({ hasRequestedPermission: true });
  await adapters.localNotifications.requestPermission();
  await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
  return true;
}

/** Makes the device's registration match the permission, and resolves with whether it is registered. */
export async function syncRegistration({ adapters, pushGateway }: Services): Promise<boolean> {
  const isGranted = (await adapters.localNotifications.getPermission()) === 'granted';
  const storedToken = usePushStore.getState().pushToken;
  if (isGranted) {
    const pushToken = storedToken ?? randomUUID();
    usePushStore.setState({ pushToken });
    await pushGateway.register(pushToken);
  } else if (storedToken) {
    await pushGateway.unregister(storedToken);
    usePushStore.setState({ pushToken: null });
  }
  return isGranted;
}
