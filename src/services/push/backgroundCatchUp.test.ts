import { createNotification } from '../../../test/support/factories';
import { createPushTestServices } from '../../../test/support/pushServices';
import { catchUpInBackground } from './backgroundCatchUp';

test('shows a pending notification once across two runs', async () => {
  const { services, adapters } = await createPushTestServices({ pending: [createNotification()] });

  await catchUpInBackground(services);
  await catchUpInBackground(services);

  expect(adapters.localNotifications.show).toHaveBeenCalledTimes(1);
});

test('makes no request without permission', async () => {
  const { services, api } = await createPushTestServices({ permission: 'denied' });

  await catchUpInBackground(services);

  expect(api.getRequests('GET /notifications')).toEqual([]);
});
