export const PROGRESS_TIMEOUT_MS = 15_000;

export interface ProgressTimeout {
  /** Aborts when the timeout expires or the caller's signal aborts. */
  signal: AbortSignal;
  hasExpired(): boolean;
  restart(): void;
  dispose(): void;
}

/** Starts the timeout of an upload or download. Call `restart` on progress and `dispose` at the end. */
export function startProgressTimeout(callerSignal?: AbortSignal): ProgressTimeout {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, PROGRESS_TIMEOUT_MS);

  if (callerSignal?.aborted) abort();
  callerSignal?.addEventListener('abort', abort);

  return {
    signal: controller.signal,
    hasExpired: () => controller.signal.aborted && !callerSignal?.aborted,
    restart() {
      clearTimeout(timer);
      timer = setTimeout(abort, PROGRESS_TIMEOUT_MS);
    },
    dispose() {
      clearTimeout(timer);
      callerSignal?.removeEventListener('abort', abort);
    },
  };
}
