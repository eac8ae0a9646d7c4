import type { BackgroundSync } from '../../src/adapters/backgroundSync';

/** A test dispatches this event on `window` in place of the system's scheduler. */
const TRIGGER_EVENT = 'standIn.backgroundSync';

export const browserBackgroundSync: BackgroundSync = {
  registerTask: async (task) => window.addEventListener(TRIGGER_EVENT, () => void task()),
};
