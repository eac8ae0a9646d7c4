/** Exports the dev entry for the web. A running `npm run e2e:serve` serves the result at once. */
import fs from 'node:fs';
import path from 'node:path';

import { EXPO_DEFAULTS, runCommand } from '../../../dev/scripts/command';
import { DEV_DIRECTORY, EXPO_PATH } from '../../../dev/scripts/paths';
import { API_URL, EXPORT_DIRECTORY } from './environment';

// The URL is part of Metro's cache key. A placeholder lets runs on any port share one cache.
const API_URL_PLACEHOLDER = 'E2E_API_URL_PLACEHOLDER';

runCommand(EXPO_PATH, ['export', '--platform=web', '--output-dir', EXPORT_DIRECTORY], {
  cwd: DEV_DIRECTORY,
  env: { ...EXPO_DEFAULTS, ...process.env, EXPO_PUBLIC_API_URL: API_URL_PLACEHOLDER },
  // Standard output only lists the assets.
  stdio: ['ignore', 'ignore', 'inherit'],
});

const bundleDirectory = path.join(EXPORT_DIRECTORY, '_expo/static/js/web');
for (const fileName of fs.readdirSync(bundleDirectory)) {
  const bundlePath = path.join(bundleDirectory, fileName);
  const source = fs.readFileSync(bundlePath, 'utf8');
  fs.writeFileSync(bundlePath, source.replaceAll(API_URL_PLACEHOLDER, API_URL));
}
