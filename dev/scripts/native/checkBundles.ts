import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { runCommand } from '../command';
import { EXPO_PATH, ROOT_DIRECTORY } from '../paths';

const PLATFORMS = ['ios', 'android'];
const NON_PRODUCTION_SOURCE = /^\/(dev|test)\/|^\/src\/.*\.test\.tsx?$/;

// React Native ships its Hermes compiler for Linux on x64 only.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function checkBundle(outputDirectory: string, platform: string): void {
  const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const sources: string[] = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8')).sources;

  // The pattern below relies on this path format.
  assert.ok(sources.includes('/App.tsx'), `The ${platform} source map does not list /App.tsx`);
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
    [],
    `The ${platform} bundle contains dev or test code`,
  );

  const sizeMegabytes = (fs.statSync(bundlePath).size / 1e6).toFixed(2);
  const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript';
  console.log(
    `${platform}: ${sizeMegabytes} MB of ${format}, ${sources.length} modules, none from dev/ or test/`,
  );
}

/** Exports the production entry for both platforms and inspects each bundle's source map. */
export function checkBundles(outputDirectory: string, env: NodeJS.ProcessEnv): void {
  const flags = [
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ];
  runCommand(EXPO_PATH, ['export', '--output-dir', outputDirectory, ...flags, '--source-maps'], {
    cwd: ROOT_DIRECTORY,
    env,
    // Standard output only lists the assets.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
}
