/** Exports the dev entry for the web. A running `npm run e2e:serve` serves the result at once. */
import { EXPO_DEFAULTS, runCommand } from '../../../dev/scripts/command';
import { DEV_DIRECTORY, EXPO_PATH } from '../../../dev/scripts/paths';
import { API_URL, EXPORT_DIRECTORY } from './environment';

runCommand(
  EXPO_PATH,
  ['export', '--platform=web', '--no-minify', '--output-dir', EXPORT_DIRECTORY],
  {
    cwd: DEV_DIRECTORY,
    env: { ...EXPO_DEFAULTS, ...process.env, EXPO_PUBLIC_API_URL: API_URL },
    // Standard output only lists the assets.
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);
