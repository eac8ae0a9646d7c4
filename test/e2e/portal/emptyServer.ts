import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';

import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from '../../../dev/scripts/paths';
import { readServerEnvironment } from '../../../dev/scripts/server';
import { expect, test as baseTest } from '../support';
import { API_URL, APP_PORT, APP_URL } from '../support/environment';

interface EmptyServer {
  url: string;
  /** Runs manage.py and returns its standard output. */
  runManagementCommand: (...args: string[]) => string;
  /** Returns the text of all mail sent so far. */
  readMail: () => string;
}

const STARTUP_TIMEOUT_MS = 60_000;

async function findFreePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as net.AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function createEnvironment(url: string, stateDirectory: string) {
  const environment = readServerEnvironment();
  const databaseUrl = new URL(environment.DATABASE_URL);
  databaseUrl.pathname += `_e2e_${APP_PORT}_empty`;
  return {
    ...environment,
    DATABASE_URL: databaseUrl.href,
    // Tasks run inline, so the shared server's worker receives none of them.
    REDIS_URL: '',
    PUBLIC_URL: url,
    STORAGE_DIRECTORY: path.join(stateDirectory, 'files'),
    EMAIL_URL: `filemail:///${path.join(stateDirectory, 'mail')}`,
  };
}

function readFiles(directory: string) {
  return fs
    .readdirSync(directory)
    .map((fileName) => fs.readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n');
}

/** `emptyServer` is a second server whose database has no rows. The app in `page` calls it. */
export const test = baseTest.extend<{ emptyServer: EmptyServer }>({
  emptyServer: async ({ context, request }, use, testInfo) => {
    const port = await findFreePort();
    const url = `http://127.0.0.1:${port}`;
    const env = createEnvironment(url, testInfo.outputDir);
    const runPython = (...args: string[]) =>
      execFileSync(PYTHON_PATH, args, { cwd: ROOT_DIRECTORY, env, encoding: 'utf8' });

    runPython('dev/scripts/prepare_services.py', '--recreate');
    runPython('server/manage.py', 'migrate');
    await context.route(`${APP_URL}/_expo/static/js/**`, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, body: (await response.text()).replaceAll(API_URL, url) });
    });

    const uvicornArguments = ['-m', 'uvicorn', 'config.asgi:application', `--port=${port}`];
    const server = spawn(PYTHON_PATH, uvicornArguments, {
      cwd: SERVER_DIRECTORY,
      env,
      stdio: 'ignore',
    });
    try {
      await expect(() => request.get(`${url}/health/live`)).toPass({ timeout: STARTUP_TIMEOUT_MS });
      await use({
        url,
        runManagementCommand: (...args) => runPython('server/manage.py', ...args),
        readMail: () => readFiles(path.join(testInfo.outputDir, 'mail')),
      });
    } finally {
      server.kill();
    }
  },
});
