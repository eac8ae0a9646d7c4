import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { useSessionStore } from '../../src/stores/session';
import { resetUserStores } from '../../src/stores/userStore';

beforeEach(async () => {
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  useSessionStore.setState(useSessionStore.getInitialState());
  resetUserStores();
  await AsyncStorage.clear();
});
