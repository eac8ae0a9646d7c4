/** Checks the release configuration and bundles of both platforms without their SDKs. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { checkBundles } from './native/checkBundles';
import { checkProjects } from './native/checkProjects';
import { createReleaseEnvironment } from './native/releaseEnvironment';
import { ROOT_DIRECTORY } from './paths';

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'millrace-native-'));
process.on('exit', () => fs.rmSync(projectDirectory, { recursive: true }));

const env = createReleaseEnvironment(projectDirectory);
checkProjects(projectDirectory, env);
checkBundles(path.join(ROOT_DIRECTORY, 'dist'), env);
