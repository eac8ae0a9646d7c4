/** `undetermined`: the system can still prompt. `denied`: the user has to open its settings. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationData = Record<string, unknown>;

export interface LocalNotification {
  /** A second notification with the same id replaces the first. */
  id: string;
  title: string;
  body: string;
  /** Passed to the tap listener. Must be serializable as JSON. */
  data: NotificationData;
}

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  show(notification: LocalNotification): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns the unsubscribe function. */
  onTap(listener: (data: NotificationData) => void): () => void;
  openSystemSettings(): Promise<void>;
}
