import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '../../i18n';
import type { LocalNotifications, NotificationData } from '../localNotifications';

const CHANNEL_ID = 'updates';

// Idempotent. Android 13 and later prompt for permission only once a channel exists.
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('common.appName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function subscribeToTaps(listener: (data: NotificationData) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // The library retains the last response, which the next subscriber would handle again.
    Notifications.clearLastNotificationResponse();
    listener(notification.request.content.data ?? {});
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createExpoLocalNotifications(): LocalNotifications {
  // Without a handler, the library discards notifications while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      // Android reports the status `denied` before its first prompt, so `canAskAgain` decides.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      await createAndroidChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    async show({ id, title, body, data }) {
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
    onTap: subscribeToTaps,
    openSystemSettings: () => openSettings(),
  };
}
