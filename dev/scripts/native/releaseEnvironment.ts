import fs from 'node:fs';
import path from 'node:path';

import { EXPO_DEFAULTS } from '../command';

const EMPTY_PLIST = '<?xml version="1.0" encoding="UTF-8"?><plist version="1.0"><dict/></plist>';

/** Returns placeholder settings that take app.config.ts through its release path. */
export function createReleaseEnvironment(directory: string): NodeJS.ProcessEnv {
  const jsonPath = path.join(directory, 'google-services.json');
  const plistPath = path.join(directory, 'GoogleService-Info.plist');
  fs.writeFileSync(jsonPath, '{}');
  fs.writeFileSync(plistPath, EMPTY_PLIST);
  return {
    ...EXPO_DEFAULTS,
    ...process.env,
    APP_VARIANT: 'release',
    API_URL: 'https://api.millrace.example',
    GOOGLE_MAPS_ANDROID_API_KEY: 'placeholder-android-key',
    GOOGLE_MAPS_IOS_API_KEY: 'placeholder-ios-key',
    GOOGLE_SERVICES_JSON: jsonPath,
    GOOGLE_SERVICES_PLIST: plistPath,
  };
}
