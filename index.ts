import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from './App';
import { createDeviceAdapters } from './src/adapters/native';
import { createCrashlyticsReporter } from './src/adapters/native/crashlyticsReporter';
import { GoogleTrackingMap } from './src/adapters/native/GoogleTrackingMap';
import { createServices } from './src/services/createServices';
import { catchUpInBackground } from './src/services/push/backgroundCatchUp';

const { apiUrl } = Constants.expoConfig?.extra as { apiUrl: string };

const services = createServices({
  apiUrl,
  crashReporter: createCrashlyticsReporter(),
  TrackingMap: GoogleTrackingMap,
  ...createDeviceAdapters(),
});

services.adapters.backgroundSync
  .registerTask(() => catchUpInBackground(services))
  .catch(services.reportError);

registerRootComponent(() => createElement(App, { services }));
