import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

/** Lets the Expo CLI run without a network or an account. The caller's environment overrides it. */
export const EXPO_DEFAULTS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Runs a program to its end. A failure ends this process too; the program has printed why. */
export function runCommand(program: string, args: string[], options: SpawnSyncOptions): void {
  const { error, status } = spawnSync(program, args, { stdio: 'inherit', ...options });
  if (error) {
    exitWithMessage(`Cannot run ${program}: ${error.message}`);
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

/** Runs long-lived processes on this terminal, and stops all of them when one of them ends. */
export function runServices(commands: ConcurrentlyCommandInput[]): void {
  const { result } = concurrently(commands, {
    raw: true,
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
  });
  result.catch(() => {
    process.exitCode = 1;
  });
}
