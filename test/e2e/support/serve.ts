/** Serves the exported app, and the real server on a fresh database, until it is interrupted. */
import fs from 'node:fs';
import path from 'node:path';

import { runCommand, runServices } from '../../../dev/scripts/command';
import { ROOT_DIRECTORY, SERVER_DIRECTORY } from '../../../dev/scripts/paths';
import {
  assertServerInstalled,
  createCeleryCommands,
  createPythonCommand,
  prepareDatabase,
  readServerEnvironment,
} from '../../../dev/scripts/server';
import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  CONTROL_PORT,
  EXPORT_DIRECTORY,
  STATE_DIRECTORY,
} from './environment';

function createServerEnvironment() {
  const developmentEnvironment = readServerEnvironment();
  const databaseUrl = new URL(developmentEnvironment.DATABASE_URL);
  databaseUrl.pathname += `_e2e_${APP_PORT}`;
  return {
    ...developmentEnvironment,
    DJANGO_SETTINGS_MODULE: 'e2e_settings',
    PYTHONPATH: [SERVER_DIRECTORY, path.join(ROOT_DIRECTORY, 'test/e2e/server')].join(
      path.delimiter,
    ),
    DATABASE_URL: databaseUrl.href,
    PUBLIC_URL: API_URL,
    STORAGE_DIRECTORY: path.join(STATE_DIRECTORY, 'files'),
    EMAIL_URL: `filemail:///${path.join(STATE_DIRECTORY, 'mail')}`,
  };
}

const env = createServerEnvironment();

assertServerInstalled();
fs.rmSync(STATE_DIRECTORY, { recursive: true, force: true });
prepareDatabase(env, { recreate: true });
runCommand('npm', ['run', '--silent', 'e2e:export'], { cwd: ROOT_DIRECTORY });

console.log(`App ${APP_URL}, API ${API_URL}`);
runServices([
  {
    command: `sirv "${EXPORT_DIRECTORY}" --host 127.0.0.1 --port ${APP_PORT} --single --dev --quiet`,
  },
  createPythonCommand(
    `uvicorn config.asgi:application --port ${API_PORT} --log-level warning`,
    env,
  ),
  createPythonCommand(`control_api ${CONTROL_PORT}`, env),
  ...createCeleryCommands(env, STATE_DIRECTORY),
]);
