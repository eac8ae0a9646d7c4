import type { DeviceAdapters } from '../../src/adapters/native';
import { browserBackgroundSync } from './browserBackgroundSync';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFilePicker } from './browserFilePicker';
import { browserFileStore } from './browserFileStore';
import { browserFileViewer } from './browserFileViewer';
import { createBrowserLocalNotifications } from './browserLocalNotifications';
import { browserTokenStorage } from './browserTokenStorage';

export function createBrowserAdapters(): DeviceAdapters {
  return {
    tokenStorage: browserTokenStorage,
    filePicker: browserFilePicker,
    fileStore: browserFileStore,
    fileViewer: browserFileViewer,
    localNotifications: createBrowserLocalNotifications(),
    backgroundSync: browserBackgroundSync,
    DateTimePicker: BrowserDateTimePicker,
  };
}
