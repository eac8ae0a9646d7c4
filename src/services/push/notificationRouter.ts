import type { Notification } from '../../types/api';

export type NotificationTarget = Pick<Notification, 'resource' | 'resourceId'>;

/** What push handling needs from navigation. */
export interface NotificationRouter {
  openTarget(target: NotificationTarget): void;
  isTargetVisible(target: NotificationTarget): boolean;
}
