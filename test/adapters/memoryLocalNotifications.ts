import type {
  LocalNotification,
  NotificationData,
  NotificationPermission,
} from '../../src/adapters/localNotifications';

export function createMemoryLocalNotifications(
  initialPermission: NotificationPermission = 'granted',
) {
  const tapListeners = new Set<(data: NotificationData) => void>();
  let permission = initialPermission;

  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async (): Promise<NotificationPermission> => {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    }),
    show: jest.fn(async (_notification: LocalNotification) => {}),
    dismissAll: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    onTap(listener: (data: NotificationData) => void) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    setPermission(value: NotificationPermission) {
      permission = value;
    },
    emitTap: (data: NotificationData) => tapListeners.forEach((listener) => listener(data)),
  };
}
