import { waitFor } from '@testing-library/react-native';

import { createMemoryAdapters } from '../../test/adapters';
import { renderHookWithServices } from '../../test/support/render';
import { usePushStore } from '../stores/push';
import { useNotificationPermission } from './notificationPermission';

test.each([
  [false, 'undetermined'],
  [true, 'denied'],
])(
  'with hasRequestedPermission %s, an askable permission is %s',
  async (hasRequested, expected) => {
    const adapters = createMemoryAdapters();
    adapters.localNotifications.setPermission('undetermined');
    usePushStore.setState({ hasRequestedPermission: hasRequested });

    const { result } = await renderHookWithServices(useNotificationPermission, { adapters });

    await waitFor(() => expect(result.current.permission).toBe(expected));
  },
);
