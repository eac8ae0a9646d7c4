import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { redactError } from '../../utils/redactError';
import type { CrashReporter } from '../crashReporter';

export function createCrashlyticsReporter(): CrashReporter {
  // This call installs the library's global handler, which uploads an uncaught error's message.
  const crashlytics = getCrashlytics();

  // Collection is off in debug builds, where the developer needs the message.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      reportUncaughtError(redactError(error), isFatal),
    );
  }

  return { recordError: (error) => recordError(crashlytics, redactError(error)) };
}
