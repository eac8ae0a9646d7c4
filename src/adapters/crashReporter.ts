export interface CrashReporter {
  /** Records a non-fatal error by its type and stack frames. Its message never leaves the device. */
  recordError(error: unknown): void;
}
