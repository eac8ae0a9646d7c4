import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const MAX_ATTEMPT_COUNT = 1_000;

/** `waitFor` for tests without React. It polls in real time, also under fake timers. */
export async function waitUntil(assertion: () => unknown) {
  for (let attempt = 1; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    try {
      return await assertion();
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
  return assertion();
}

/** Resolves once all pending promise callbacks have run, which completes any stubbed request. */
export async function flushPromises() {
  await sleep(0);
}
