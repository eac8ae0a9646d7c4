import type { CrashReporter } from '../../src/adapters/crashReporter';

export const consoleCrashReporter: CrashReporter = {
  recordError: (error) => console.error('Non-fatal error:', error),
};
