import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoLocalNotifications } from './expoLocalNotifications';

let mockLastResponse: unknown = null;
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: () => (mockLastResponse = null),
  getLastNotificationResponse: () => mockLastResponse,
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const DATA = { resource: 'order', resourceId: 'order-1' };
const RESPONSE = {
  notification: { request: { content: { data: DATA } } },
} as unknown as Notifications.NotificationResponse;
const notifications = createExpoLocalNotifications();

beforeEach(() => {
  mockLastResponse = null;
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('getPermission maps %j to %s', async (status, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(
    status as Notifications.NotificationPermissionsStatus,
  );

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('requestPermission returns denied when the user declines', async () => {
  expect(await notifications.requestPermission()).toBe('denied');
});

test('requestPermission creates the Android channel', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await notifications.requestPermission();

  expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('updates', {
    name: 'Millrace',
    importance: 6,
  });
});

test('show posts the notification on the channel under its id', async () => {
  await notifications.show({ id: 'id-1', title: 'SO-1', body: 'Shipped', data: DATA });

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id-1',
    content: { title: 'SO-1', body: 'Shipped', data: DATA, sound: true },
    trigger: { channelId: 'updates' },
  });
});

test('onTap reports a tap while the app runs', () => {
  const listener = jest.fn();
  notifications.onTap(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](RESPONSE);

  expect(listener).toHaveBeenCalledWith(DATA);
});

test('onTap reports the tap that launched the app once', () => {
  mockLastResponse = RESPONSE;
  const listener = jest.fn();

  notifications.onTap(listener);
  notifications.onTap(listener);

  expect(listener.mock.calls).toEqual([[DATA]]);
});
