import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import packageManifest from '../../../package.json';
import { runCommand } from '../command';
import { EXPO_PATH, ROOT_DIRECTORY } from '../paths';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE', // Offline banner
  'ACCESS_WIFI_STATE', // Offline banner
  'CAMERA', // Photo attachments
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED', // Background catch-up after a restart
  'VIBRATE', // Haptics
].map((name) => `android.permission.${name}`);

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription', // expo-dev-client, whose build phase removes it from a release
  'NSPhotoLibraryUsageDescription',
];

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'src/assets'];

function readPermissionTags(manifestPath: string): string[] {
  return fs.readFileSync(manifestPath, 'utf8').match(/<uses-permission[^>]*>/g) ?? [];
}

function getPermissionName(tag: string): string | undefined {
  return /android:name="([^"]+)"/.exec(tag)?.[1];
}

/** Merges the app's manifest with those of its direct dependencies, as the Android build does. */
function readAndroidPermissions(projectDirectory: string): (string | undefined)[] {
  const libraryManifestPaths = Object.keys(packageManifest.dependencies)
    .map((name) => `${ROOT_DIRECTORY}/node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => fs.existsSync(manifestPath));
  const appManifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const tags = [appManifestPath, ...libraryManifestPaths].flatMap(readPermissionTags);
  const removedNames = tags.filter((tag) => tag.includes('"remove"')).map(getPermissionName);
  const names = new Set(tags.map(getPermissionName));
  return [...names].filter((name) => !removedNames.includes(name)).sort();
}

function readIosUsageKeys(projectDirectory: string): string[] {
  const plist = fs.readFileSync(path.join(projectDirectory, 'ios/Millrace/Info.plist'), 'utf8');
  return (plist.match(/\w+UsageDescription/g) ?? []).sort();
}

/** Generates both native projects in projectDirectory and checks the permissions they request. */
export function checkProjects(projectDirectory: string, env: NodeJS.ProcessEnv): void {
  for (const input of PREBUILD_INPUTS) {
    const destination = path.join(projectDirectory, input);
    fs.cpSync(path.join(ROOT_DIRECTORY, input), destination, { recursive: true });
  }
  fs.symlinkSync(`${ROOT_DIRECTORY}/node_modules`, `${projectDirectory}/node_modules`);
  runCommand(EXPO_PATH, ['prebuild', '--no-install'], { cwd: projectDirectory, env });

  assert.deepEqual(readAndroidPermissions(projectDirectory), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(readIosUsageKeys(projectDirectory), EXPECTED_IOS_USAGE_KEYS);
  console.log('The native projects request only the expected permissions');
}
