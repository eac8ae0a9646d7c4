import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Adapters } from '../src/adapters';
import type * as NativeAdapters from '../src/adapters/native';
import { createBrowserAdapters } from './standIns';
import { consoleCrashReporter } from './standIns/consoleCrashReporter';
import { SvgTrackingMap } from './standIns/SvgTrackingMap';

const DEFAULT_API_PORT = '8000';

// On a phone, `localhost` is the phone. The API runs on the machine that serves the bundle.
function getApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const bundleHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${bundleHost ?? 'localhost'}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}

function createPhoneAdapters(): NativeAdapters.DeviceAdapters {
  // A static import would also evaluate the native modules in a browser, and `import()` would
  // resolve too late for the background task, which has to be defined during start-up.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return (require('../src/adapters/native') as typeof NativeAdapters).createDeviceAdapters();
}

/** Crash reports and the map need vendor keys, so they are stand-ins on a phone too. */
export function createDevAdapters(): Adapters {
  return {
    ...(Platform.OS === 'web' ? createBrowserAdapters() : createPhoneAdapters()),
    apiUrl: getApiUrl(),
    crashReporter: consoleCrashReporter,
    TrackingMap: SvgTrackingMap,
  };
}
