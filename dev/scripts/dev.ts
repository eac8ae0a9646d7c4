/** Starts the API, the Expo dev server and, with REDIS_URL, the Celery worker and scheduler. */
import path from 'node:path';

import { EXPO_DEFAULTS, runServices } from './command';
import { SERVER_DIRECTORY } from './paths';
import {
  assertServerInstalled,
  createCeleryCommands,
  createPythonCommand,
  prepareDatabase,
  readServerEnvironment,
} from './server';

const API_PORT = process.env.API_PORT ?? '8000';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';
const apiUrl = `http://localhost:${API_PORT}`;
const serverEnvironment = { PUBLIC_URL: apiUrl, ...readServerEnvironment() };

assertServerInstalled();
prepareDatabase(serverEnvironment);

console.log(`
App preview   http://localhost:${EXPO_PORT}
API           ${apiUrl}
Web portal    ${apiUrl}/admin/
Test logins   dev/accounts.json
`);

runServices([
  createPythonCommand(
    `uvicorn config.asgi:application --host 0.0.0.0 --port ${API_PORT} --log-level warning ` +
      '--reload --reload-dir apps --reload-dir config --timeout-graceful-shutdown 2',
    serverEnvironment,
  ),
  ...createCeleryCommands(serverEnvironment, path.join(SERVER_DIRECTORY, 'var')),
  {
    command: `expo start dev --go --port ${EXPO_PORT}`,
    env: { ...EXPO_DEFAULTS, EXPO_PUBLIC_API_PORT: API_PORT, ...process.env },
  },
]);
