import type { Adapters } from '..';
import { expoBackgroundSync } from './expoBackgroundSync';
import { expoFilePicker } from './expoFilePicker';
import { expoFileStore } from './expoFileStore';
import { expoFileViewer } from './expoFileViewer';
import { createExpoLocalNotifications } from './expoLocalNotifications';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { secureTokenStorage } from './secureTokenStorage';

/** The adapters that need neither a vendor key nor configuration. */
export type DeviceAdapters = Omit<Adapters, 'apiUrl' | 'crashReporter' | 'TrackingMap'>;

export function createDeviceAdapters(): DeviceAdapters {
  return {
    tokenStorage: secureTokenStorage,
    filePicker: expoFilePicker,
    fileStore: expoFileStore,
    fileViewer: expoFileViewer,
    localNotifications: createExpoLocalNotifications(),
    backgroundSync: expoBackgroundSync,
    DateTimePicker: NativeDateTimePicker,
  };
}
