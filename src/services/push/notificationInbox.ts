import { usePushStore } from '../../stores/push';
import type { Notification } from '../../types/api';
import type { ApiClient } from '../api/client';
import { acknowledgeNotifications, fetchPendingNotifications } from '../api/notifications';

const MAX_SHOWN_ID_COUNT = 500;
const ACKNOWLEDGE_BATCH_SIZE = 500;

/** Receives the notifications that this device has not shown, oldest first. */
export type NotificationPresenter = (notifications: Notification[]) => Promise<void> | void;

/** Records the ids synchronously, so that a frame and a catch-up cannot both present one. */
function takeUnshown(notifications: Notification[]): Notification[] {
  const { shownNotificationIds } = usePushStore.getState();
  const unshown = notifications
    .filter(({ id }) => !shownNotificationIds.includes(id))
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  const ids = [...shownNotificationIds, ...unshown.map(({ id }) => id)];
  usePushStore.setState({ shownNotificationIds: ids.slice(-MAX_SHOWN_ID_COUNT) });
  return unshown;
}

/** Presents each notification once, and acknowledges it each time it arrives. */
export async function receiveNotifications(
  api: ApiClient,
  notifications: Notification[],
  present: NotificationPresenter,
): Promise<void> {
  await present(takeUnshown(notifications));
  const ids = notifications.map(({ id }) => id);
  for (let index = 0; index < ids.length; index += ACKNOWLEDGE_BATCH_SIZE) {
    await acknowledgeNotifications(api, ids.slice(index, index + ACKNOWLEDGE_BATCH_SIZE));
  }
}

export async function catchUpNotifications(
  api: ApiClient,
  present: NotificationPresenter,
): Promise<void> {
  await receiveNotifications(api, await fetchPendingNotifications(api), present);
}
