import { CancelledError } from '@tanstack/react-query';

import type { CrashReporter } from '../adapters/crashReporter';
import { isApiError } from './api/apiError';

export type ErrorReporter = (error: unknown) => void;

/** Creates a function that records defects. A failed or cancelled request is not a defect. */
export function createErrorReporter(crashReporter: CrashReporter): ErrorReporter {
  return (error) => {
    if (!isApiError(error) && !(error instanceof CancelledError)) {
      crashReporter.recordError(error);
    }
  };
}
