import type { LocalNotifications } from '../../adapters/localNotifications';
import type { Notification } from '../../types/api';
import { showInfoToast } from '../../utils/toast';
import type { NotificationRouter } from './notificationRouter';

export async function showLocalNotifications(
  localNotifications: LocalNotifications,
  notifications: Notification[],
): Promise<void> {
  for (const { id, title, body, resource, resourceId } of notifications) {
    await localNotifications.show({ id, title, body, data: { resource, resourceId } });
  }
}

/** One toast is visible at a time, so this shows the newest notification whose target is hidden. */
export function showNotificationToast(
  router: NotificationRouter,
  notifications: Notification[],
): void {
  const notification = notifications.filter((item) => !router.isTargetVisible(item)).at(-1);
  if (notification) {
    const { title, body, resource, resourceId } = notification;
    showInfoToast(title, {
      detail: body,
      icon: 'notifications-outline',
      onPress: () => router.openTarget({ resource, resourceId }),
    });
  }
}
