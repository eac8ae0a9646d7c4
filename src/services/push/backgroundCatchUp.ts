import { isSignedIn } from '../../stores/session';
import type { Services } from '../services';
import { catchUpNotifications } from './notificationInbox';
import { showLocalNotifications } from './presentNotifications';

/** The background task: shows the notifications that arrived while the app was closed. */
export async function catchUpInBackground({ adapters, api, session }: Services): Promise<void> {
  const { localNotifications } = adapters;
  await session.restore();
  if (isSignedIn() && (await localNotifications.getPermission()) === 'granted') {
    await catchUpNotifications(api, (notifications) =>
      showLocalNotifications(localNotifications, notifications),
    );
  }
}
