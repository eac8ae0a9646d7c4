import { focusManager } from '@tanstack/react-query';

import { createNotification } from '../../../test/support/factories';
import { createPushTestServices, type PushTestOptions } from '../../../test/support/pushServices';
import { flushPromises } from '../../../test/support/waitUntil';
import { showInfoToast } from '../../utils/toast';
import type { PushMessage } from './pushGateway';
import { startPush } from './startPush';

jest.mock('../../utils/toast');

const notification = createNotification();
const target = { resource: 'order', resourceId: 'order-1' } as const;
let stopPush: () => void;

async function startTestPush(options?: PushTestOptions) {
  const context = await createPushTestServices(options);
  const router = { openTarget: jest.fn(), isTargetVisible: jest.fn(() => false) };
  stopPush = startPush(context.services, router);
  await flushPromises();
  async function emit(...messages: PushMessage[]) {
    messages.forEach(context.pushGateway.emit);
    await flushPromises();
  }
  return { ...context, router, emit };
}

async function returnToForeground() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await flushPromises();
}

afterEach(() => stopPush());

describe('messages', () => {
  test.each([
    ['dashboard', true],
    ['products', false],
  ])('an order change sets isInvalidated of %s to %s', async (root, expected) => {
    const { services, emit } = await startTestPush();
    services.queryClient.setQueryData([root], {});

    await emit({ type: 'change', ...target });

    expect(services.queryClient.getQueryState([root])?.isInvalidated).toBe(expected);
  });

  test('acknowledges a notification', async () => {
    const { api, emit } = await startTestPush();

    await emit({ type: 'notification', notification });

    expect(api.getRequests('POST /notifications/ack')[0]?.body).toEqual({ ids: [notification.id] });
  });

  test('shows no toast when the target is on screen', async () => {
    const { router, emit } = await startTestPush();
    router.isTargetVisible.mockReturnValue(true);

    await emit({ type: 'notification', notification });

    expect(showInfoToast).not.toHaveBeenCalled();
  });

  test('shows one toast for a notification that arrives by frame and by catch-up', async () => {
    const { emit } = await startTestPush({ pending: [notification] });

    await emit({ type: 'connected' }, { type: 'notification', notification });

    expect(showInfoToast).toHaveBeenCalledTimes(1);
  });

  test.each<PushMessage>([
    { type: 'connected' },
    { type: 'pong', pendingNotificationId: notification.id },
  ])('catches up on $type', async (message) => {
    const { emit } = await startTestPush({ pending: [notification] });

    await emit(message);

    expect(showInfoToast).toHaveBeenCalledWith(notification.title, expect.anything());
  });

  test('opens the target of a local notification that was shown in the background', async () => {
    const { adapters, router, emit } = await startTestPush();
    focusManager.setFocused(false);
    await emit({ type: 'notification', notification });
    const [shown] = adapters.localNotifications.show.mock.calls[0]!;

    adapters.localNotifications.emitTap(shown.data);

    expect(router.openTarget).toHaveBeenCalledWith(target);
  });
});

describe('registration', () => {
  test('registers after the user accepts the prompt', async () => {
    const { pushGateway } = await startTestPush({ permission: 'undetermined' });

    expect(pushGateway.register).toHaveBeenCalledTimes(1);
  });

  test('skips register when permission is denied', async () => {
    const { pushGateway, emit } = await startTestPush({ permission: 'denied' });

    await emit({ type: 'connected' });

    expect(pushGateway.register).not.toHaveBeenCalled();
  });

  test('registers when permission is granted in the settings', async () => {
    const { adapters, pushGateway } = await startTestPush({ permission: 'denied' });
    adapters.localNotifications.setPermission('granted');

    await returnToForeground();

    expect(pushGateway.register).toHaveBeenCalledTimes(1);
  });

  test('unregisters when permission is revoked in the settings', async () => {
    const { adapters, pushGateway, emit } = await startTestPush();
    await emit({ type: 'connected' });
    adapters.localNotifications.setPermission('denied');

    await returnToForeground();

    expect(pushGateway.unregister.mock.calls).toEqual(pushGateway.register.mock.calls);
  });
});
