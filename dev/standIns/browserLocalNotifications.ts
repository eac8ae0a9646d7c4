import { focusManager } from '@tanstack/react-query';

import type {
  LocalNotifications,
  NotificationData,
  NotificationPermission,
} from '../../src/adapters/localNotifications';

/** A test sets this `localStorage` key to `denied`. Otherwise a request is granted. */
const PERMISSION_KEY = 'standIn.notificationPermission';
const BANNER_DURATION_MS = 8000;
const BANNER_STYLE = `position: fixed; inset: 8px 8px auto; z-index: 9999; padding: 12px 16px;
  border-radius: 16px; font: 14px/20px system-ui; text-align: left; white-space: pre-line`;

function readPermission(): NotificationPermission {
  return (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as NotificationPermission;
}

/** Shows each notification as a button above the page, in place of the system's banner. */
export function createBrowserLocalNotifications(): LocalNotifications {
  const tapListeners = new Set<(data: NotificationData) => void>();
  let banner: HTMLElement | undefined;

  return {
    getPermission: async () => readPermission(),
    async requestPermission() {
      if (readPermission() === 'undetermined') localStorage.setItem(PERMISSION_KEY, 'granted');
      return readPermission();
    },
    async show({ title, body, data }) {
      if (readPermission() !== 'granted') return;
      const button = document.createElement('button');
      button.dataset.testid = 'system-notification';
      button.style.cssText = BANNER_STYLE;
      button.textContent = `${title}\n${body}`;
      button.onclick = () => {
        button.remove();
        tapListeners.forEach((listener) => listener(data));
      };
      banner?.remove();
      banner = document.body.appendChild(button);
      setTimeout(() => button.remove(), BANNER_DURATION_MS);
    },
    dismissAll: async () => banner?.remove(),
    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    async openSystemSettings() {
      if (!confirm('System settings: allow notifications?')) return;
      localStorage.setItem(PERMISSION_KEY, 'granted');
      // On a phone, the app leaves the foreground for the settings and then returns.
      focusManager.setFocused(false);
      focusManager.setFocused(true);
    },
  };
}
