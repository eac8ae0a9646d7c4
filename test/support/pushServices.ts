import type { NotificationPermission } from '../../src/adapters/localNotifications';
import type { Notification } from '../../src/types/api';
import { createPage } from './factories';
import { createTestServices } from './testServices';

export interface PushTestOptions {
  permission?: NotificationPermission;
  pending?: Notification[];
}

export async function createPushTestServices({
  permission = 'granted',
  pending = [],
}: PushTestOptions = {}) {
  const context = await createTestServices({
    routes: { 'GET /notifications': createPage(pending), 'POST /notifications/ack': null },
  });
  context.adapters.localNotifications.setPermission(permission);
  return context;
}
