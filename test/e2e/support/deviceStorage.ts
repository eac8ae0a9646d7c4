import type { Page } from '@playwright/test';

/** Options for `openApp`. The device shows no notification, not even as a toast. */
export const NOTIFICATIONS_DENIED = { storage: { 'standIn.notificationPermission': 'denied' } };

/** Returns the names and values of everything that the app and its stand-ins have stored. */
export function readDeviceStorage(page: Page) {
  return page.evaluate(async () => {
    const files = await (await caches.open('standIn.files')).keys();
    return { entries: { ...localStorage }, fileUrls: files.map((file) => file.url) };
  });
}
