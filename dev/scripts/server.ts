import fs from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import type { ConcurrentlyCommandInput } from 'concurrently';

import { exitWithMessage, runCommand } from './command';
import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';

export type ServerEnvironment = NodeJS.ProcessEnv & { DATABASE_URL: string };

const ENV_FILE_PATH = path.join(SERVER_DIRECTORY, '.env');

/** Merges the development defaults, server/.env and the process environment, in that order. */
export function readServerEnvironment(): ServerEnvironment {
  const envFile = fs.existsSync(ENV_FILE_PATH) ? fs.readFileSync(ENV_FILE_PATH, 'utf8') : '';
  return {
    DATABASE_URL: 'postgresql:///millrace',
    ...parseEnv(envFile),
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'config.settings.development',
    PYTHONPATH: SERVER_DIRECTORY,
    PYTHONUNBUFFERED: '1',
  };
}

export function assertServerInstalled(): void {
  if (!fs.existsSync(PYTHON_PATH)) {
    exitWithMessage(
      "The server's packages are missing: install Python 3.11 and Poetry 2, then run: poetry -C server install",
    );
  }
}

/** Creates the database if it is missing, migrates it, and loads the demo data if it has no users. */
export function prepareDatabase(env: ServerEnvironment, { recreate = false } = {}): void {
  const options = { cwd: ROOT_DIRECTORY, env };
  const prepareFlags = recreate ? ['--recreate'] : [];
  runCommand(PYTHON_PATH, ['dev/scripts/prepare_services.py', ...prepareFlags], options);
  runCommand(PYTHON_PATH, ['server/manage.py', 'migrate', '--verbosity=0'], options);
  runCommand(PYTHON_PATH, ['-m', 'dev.demo'], options);
}

export function createPythonCommand(
  moduleAndArguments: string,
  env: ServerEnvironment,
): ConcurrentlyCommandInput {
  return { command: `.venv/bin/python -m ${moduleAndArguments}`, cwd: SERVER_DIRECTORY, env };
}

/** Without REDIS_URL the server runs tasks inline, so there is no process to start. */
export function createCeleryCommands(
  env: ServerEnvironment,
  stateDirectory: string,
): ConcurrentlyCommandInput[] {
  if (!env.REDIS_URL) {
    return [];
  }
  fs.mkdirSync(stateDirectory, { recursive: true });
  const celery = 'celery --quiet --app config';
  const schedulePath = path.join(stateDirectory, 'celerybeat-schedule');
  return [
    createPythonCommand(`${celery} worker --pool threads --concurrency 2`, env),
    createPythonCommand(`${celery} beat --schedule "${schedulePath}"`, env),
  ];
}
