import AsyncStorage from '@react-native-async-storage/async-storage';
import Toast from 'react-native-toast-message';

import type { Adapters } from '../../adapters';
import { resetUserStores } from '../../stores/userStore';
import type { QueryPersistence } from '../query/queryPersistence';

/** Removes everything of the user from the device except the tokens. A failed step stops no other. */
export async function wipeUserData(
  { fileStore, localNotifications, crashReporter }: Adapters,
  queryPersistence: QueryPersistence,
): Promise<void> {
  Toast.hide();
  resetUserStores();
  const results = await Promise.allSettled([
    queryPersistence.clear(),
    AsyncStorage.clear(),
    fileStore.deleteAllFiles(),
    localNotifications.dismissAll(),
  ]);
  results
    .filter((result) => result.status === 'rejected')
    .forEach((result) => crashReporter.recordError(result.reason));
}
