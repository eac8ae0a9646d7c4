/** Runs the static checks in parallel. Arguments select checks by name: npm run lint -- tsc mypy */
import os from 'node:os';
import concurrently from 'concurrently';

import { exitWithMessage } from './command';
import { ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { assertServerInstalled, readServerEnvironment } from './server';

// The slowest checks come first, so that the others fill the remaining cores.
const CHECKS = [
  { name: 'eslint', command: 'eslint --max-warnings 0 .' },
  {
    name: 'mypy',
    command: '.venv/bin/mypy && MYPYPATH=.. .venv/bin/mypy --explicit-package-bases ../dev',
    cwd: SERVER_DIRECTORY,
  },
  { name: 'tsc', command: 'tsc --noEmit' },
  { name: 'prettier', command: 'prettier --check --cache --log-level warn .' },
  { name: 'knip', command: 'knip --no-progress' },
  { name: 'app-imports', command: 'depcruise App.tsx index.ts src dev' },
  { name: 'server-imports', command: '.venv/bin/lint-imports --no-logo', cwd: SERVER_DIRECTORY },
  { name: 'api', command: 'tsx dev/scripts/generateApi.ts --check' },
  {
    name: 'migrations',
    // The check needs no database, and Django warns when it finds none.
    command:
      '.venv/bin/python -W ignore::RuntimeWarning manage.py makemigrations --check --dry-run',
    cwd: SERVER_DIRECTORY,
  },
  { name: 'ruff', command: 'server/.venv/bin/ruff check server dev test' },
  { name: 'ruff-format', command: 'server/.venv/bin/ruff format --check server dev test' },
];

const selectedNames = process.argv.slice(2);
const checkNames = CHECKS.map(({ name }) => name);
const unknownName = selectedNames.find((name) => !checkNames.includes(name));
if (unknownName) {
  exitWithMessage(`Unknown check "${unknownName}"; expected one of: ${checkNames.join(', ')}`);
}
assertServerInstalled();

// knip evaluates app.config.ts, whose release variant requires the vendor keys.
const env = { ...readServerEnvironment(), APP_VARIANT: 'development' };
const checks = CHECKS.filter(({ name }) => !selectedNames.length || selectedNames.includes(name));

concurrently(
  checks.map((check) => ({ ...check, env })),
  { cwd: ROOT_DIRECTORY, group: true, maxProcesses: os.availableParallelism() },
).result.catch(() => {
  process.exitCode = 1;
});
