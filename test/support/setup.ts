import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { useSessionStore } from '../../src/stores/session';
import { resetUserStores } from '../../src/stores/userStore';
import { closeDialog } from '../../src/utils/dialog';

// The preset reports version 1000.0.0, for which React Navigation loads a deprecated module.
const [major, minor] = jest
  .requireActual('react-native/package.json')
  .version.split('.')
  .map(Number);
Object.assign(Platform.constants.reactNativeVersion, { major, minor });
// Animations complete at once, so that no frame updates state outside act().
Object.assign(Platform.constants, { isDisableAnimations: true });

beforeEach(async () => {
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  useSessionStore.setState(useSessionStore.getInitialState());
  resetUserStores();
  closeDialog(false);
  await AsyncStorage.clear();
});
