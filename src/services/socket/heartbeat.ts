export const PING_INTERVAL_MS = 20_000;
export const PONG_TIMEOUT_MS = 10_000;

export interface Heartbeat {
  /** Records that the connection is alive, and schedules a ping unless one is scheduled. */
  recordActivity(): void;
  pingNow(): void;
  stop(): void;
}

/** Calls `onTimeout` when nothing arrives within `PONG_TIMEOUT_MS` of a ping. */
export function createHeartbeat(sendPing: () => void, onTimeout: () => void): Heartbeat {
  let pingTimer: ReturnType<typeof setInterval> | undefined;
  let pongTimer: ReturnType<typeof setTimeout> | undefined;

  function pingNow(): void {
    clearTimeout(pongTimer);
    pongTimer = setTimeout(onTimeout, PONG_TIMEOUT_MS);
    sendPing();
  }

  return {
    pingNow,

    recordActivity() {
      clearTimeout(pongTimer);
      pingTimer ??= setInterval(pingNow, PING_INTERVAL_MS);
    },

    stop() {
      clearTimeout(pongTimer);
      clearInterval(pingTimer);
      pingTimer = undefined;
    },
  };
}
