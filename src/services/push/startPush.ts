import { focusManager } from '@tanstack/react-query';

import type { Notification } from '../../types/api';
import { invalidateAllResources, invalidateResource } from '../query/invalidateResource';
import type { Services } from '../services';
import { catchUpNotifications, receiveNotifications } from './notificationInbox';
import type { NotificationRouter, NotificationTarget } from './notificationRouter';
import { showLocalNotifications, showNotificationToast } from './presentNotifications';
import type { PushMessage } from './pushGateway';
import { requestPermissionOnce, syncRegistration } from './pushRegistration';

/** Handles push messages and notification taps for one sign-in. Returns the stop function. */
export function startPush(services: Services, router: NotificationRouter): () => void {
  const { adapters, api, pushGateway, queryClient, reportError } = services;

  async function present(notifications: Notification[]): Promise<void> {
    if (focusManager.isFocused()) {
      showNotificationToast(router, notifications);
    } else {
      await showLocalNotifications(adapters.localNotifications, notifications);
    }
  }

  // Without permission nothing is acknowledged, so the server sends its email instead.
  async function syncNotifications(): Promise<void> {
    if (await syncRegistration(services)) {
      await catchUpNotifications(api, present);
    }
  }

  // An unacknowledged notification means that frames were lost, change frames among them.
  async function recoverLostFrames(): Promise<void> {
    if (await syncRegistration(services)) {
      invalidateAllResources(queryClient);
      await catchUpNotifications(api, present);
    }
  }

  async function handleMessage(message: PushMessage): Promise<void> {
    if (message.type === 'change') {
      invalidateResource(queryClient, message.resource);
    } else if (message.type === 'notification') {
      await receiveNotifications(api, [message.notification], present);
    } else if (message.type === 'connected') {
      invalidateAllResources(queryClient);
      await syncNotifications();
    } else if (message.type === 'pong' && message.pendingNotificationId) {
      await recoverLostFrames();
    }
  }

  const unsubscribeCallbacks = [
    pushGateway.onMessage((message) => void handleMessage(message).catch(reportError)),
    adapters.localNotifications.onTap((data) => router.openTarget(data as NotificationTarget)),
    // The user may be returning from the system settings.
    focusManager.subscribe((isFocused) => {
      if (isFocused) syncNotifications().catch(reportError);
    }),
  ];
  requestPermissionOnce(services)
    .then((hasPrompted) => (hasPrompted ? syncNotifications() : undefined))
    .catch(reportError);

  return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
}
