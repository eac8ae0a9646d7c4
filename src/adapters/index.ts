import type { ComponentType } from 'react';

import type { BackgroundSync } from './backgroundSync';
import type { CrashReporter } from './crashReporter';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FilePicker } from './filePicker';
import type { FileStore } from './fileStore';
import type { FileViewer } from './fileViewer';
import type { LocalNotifications } from './localNotifications';
import type { TokenStorage } from './tokenStorage';
import type { TrackingMapProps } from './trackingMap';

/** The device and vendor services that an entry point hands to the app. */
export interface Adapters {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  tokenStorage: TokenStorage;
  filePicker: FilePicker;
  fileStore: FileStore;
  fileViewer: FileViewer;
  localNotifications: LocalNotifications;
  backgroundSync: BackgroundSync;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  TrackingMap: ComponentType<TrackingMapProps>;
}
